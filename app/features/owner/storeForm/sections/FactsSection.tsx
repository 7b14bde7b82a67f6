import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../ui/Chip';
import { Field } from '../../../../ui/forms/Field';
import { OptionalSection } from '../../../../ui/forms/OptionalSection';
import { SelectField } from '../../../../ui/forms/SelectField';
import { Notice } from '../../../../ui/Notice';
import { Switch } from '../../../../ui/Switch';
import { spacing } from '../../../../ui/theme';
import { ATTRIBUTE_ICONS, type StoreAttribute } from '../../../common/categories/storeAttributes';
import { isFoodCategory, listOfferedAttributes } from './categoryFacts';
import { type SectionProps, useSectionState } from './sectionState';

const HALAL_VALUES = ['all', 'partial', 'no', null] as const;

export function FactsSection({ form }: Pick<SectionProps, 'form'>): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const sectionState = useSectionState(form, ['halal', 'attributes']);
  const category = useWatch({ control, name: 'category' });
  const { field: halal } = useController({ control, name: 'halal' });
  const { field: attributes } = useController({ control, name: 'attributes' });
  const { field: confirmation } = useController({ control, name: 'confirmsFacts' });
  const isHalalOffered = isFoodCategory(category) || halal.value !== null;

  function toggleAttribute(attribute: StoreAttribute): void {
    const otherAttributes = attributes.value.filter(other => other !== attribute);
    attributes.onChange(attributes.value.includes(attribute) ? otherAttributes : [...otherAttributes, attribute]);
  }

  return (
    <OptionalSection
      icon="check-decagram-outline"
      title={t(isHalalOffered ? 'storeForm.facts.titleWithHalal' : 'storeDetail.features')}
      summary={t('storeForm.facts.summary')}
      {...sectionState}
    >
      {isHalalOffered && (
        <SelectField
          label={t('storeForm.facts.halal')}
          options={HALAL_VALUES.map(value => ({
            value,
            label: t(`storeForm.facts.halalOptions.${value ?? 'unknown'}`),
          }))}
          value={halal.value}
          onChange={halal.onChange}
        />
      )}
      <Field label={t('storeForm.facts.attributes')}>
        <View style={styles.chips}>
          {listOfferedAttributes(category, attributes.value).map(attribute => (
            <Chip
              key={attribute}
              label={t(`stores.attributes.${attribute}`)}
              icon={ATTRIBUTE_ICONS[attribute]}
              isSelected={attributes.value.includes(attribute)}
              onPress={() => toggleAttribute(attribute)}
            />
          ))}
        </View>
      </Field>
      {confirmation.value !== null && (
        <Notice
          message={t('storeForm.facts.unconfirmed')}
          action={
            <Switch label={t('storeForm.facts.confirm')} value={confirmation.value} onChange={confirmation.onChange} />
          }
        />
      )}
    </OptionalSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
