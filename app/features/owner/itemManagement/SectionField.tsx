import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import fieldLimits from '../../../services/api/fieldLimits.json';
import { Chip } from '../../../ui/Chip';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { spacing } from '../../../ui/theme';
import { useItemSections } from '../../marketplace/items/useCatalogue';
import type { ItemFormValues } from './itemFormValues';

/** A section's name, above those of the store's sections that contain the typed text. */
export function SectionField({
  form,
  storeId,
}: {
  form: UseFormReturn<ItemFormValues>;
  storeId: string;
}): ReactElement {
  const { t } = useTranslation();
  const typedName = useWatch({ control: form.control, name: 'section' }).trim();
  const names = useItemSections(storeId)?.sections.map(section => section.name) ?? [];
  const suggestedNames = names.includes(typedName)
    ? names
    : names.filter(name => name.toLowerCase().includes(typedName.toLowerCase()));

  return (
    <View>
      <FormTextField
        control={form.control}
        name="section"
        label={t('itemManagement.section')}
        hint={t('common.optional')}
        placeholder={t('itemManagement.sectionPlaceholder')}
        limits={fieldLimits.createItem.section}
      />
      {suggestedNames.length > 0 && (
        <View style={styles.suggestions}>
          <HorizontalRow gap={spacing.sm}>
            {suggestedNames.map(name => (
              <Chip
                key={name}
                label={name}
                isSelected={name === typedName}
                onPress={() => form.setValue('section', name, { shouldDirty: true, shouldValidate: true })}
              />
            ))}
          </HorizontalRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: spacing.xs, marginHorizontal: -spacing.lg },
});
