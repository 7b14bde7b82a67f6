import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../../../ui/forms/FormTextField';
import { OptionalSection } from '../../../../ui/forms/OptionalSection';
import { Notice } from '../../../../ui/Notice';
import { TextLink } from '../../../../ui/TextLink';
import { spacing } from '../../../../ui/theme';
import { LINK_FIELDS } from '../../../marketplace/stores/linkFields';
import { PhoneField } from '../PhoneField';
import { type SectionProps, useSectionState } from './sectionState';

export function ContactSection({ form, getFieldRef }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { hasValues, needsAttention } = useSectionState(form, [
    'phone',
    'whatsapp',
    'instagram',
    'facebook',
    'website',
  ]);
  const [phone, whatsapp, serviceRadiusKm] = useWatch({ control, name: ['phone', 'whatsapp', 'serviceRadiusKm'] });
  const isServiceArea = serviceRadiusKm !== null;

  return (
    <OptionalSection
      icon="phone-outline"
      title={t('storeForm.contact.title')}
      summary={t('storeForm.contact.summary')}
      hasValues={hasValues}
      needsAttention={needsAttention || (isServiceArea && !hasValues)}
    >
      {isServiceArea && <Notice tone="neutral" message={t('storeForm.contact.serviceAreaHint')} />}
      <View ref={getFieldRef('phone')}>
        <PhoneField control={control} name="phone" label={t('storeForm.phone')} icon="phone-outline" />
      </View>
      <View ref={getFieldRef('whatsapp')} style={styles.whatsapp}>
        <PhoneField control={control} name="whatsapp" label={t('stores.whatsapp')} icon="whatsapp" />
        {phone !== '' && whatsapp === '' && (
          <TextLink
            label={t('storeForm.contact.usePhone')}
            onPress={() => form.setValue('whatsapp', phone, { shouldDirty: true })}
            style={styles.link}
          />
        )}
      </View>
      {LINK_FIELDS.map(({ name, icon, example }) => (
        <View key={name} ref={getFieldRef(name)}>
          <FormTextField
            control={control}
            name={name}
            label={t(`stores.${name}`)}
            icon={icon}
            placeholder={example}
            isLeftToRight
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        </View>
      ))}
    </OptionalSection>
  );
}

const styles = StyleSheet.create({
  whatsapp: { gap: spacing.md },
  link: { alignSelf: 'flex-start' },
});
