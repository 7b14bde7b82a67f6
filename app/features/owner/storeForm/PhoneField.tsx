import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../ui/forms/TextField';
import { normalizeNumericText } from './normalizeNumericText';
import type { StoreFormValues } from './storeFormValues';

/** Converts digits as they are typed, because groups of Arabic-Indic digits are laid out from right to left. */
export function PhoneField({ control }: { control: Control<StoreFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'phone' });

  return (
    <TextField
      label={t('storeForm.phone')}
      hint={t('common.optional')}
      icon="phone-outline"
      value={field.value}
      errorMessage={fieldState.error?.message}
      isLeftToRight
      inputMode="tel"
      autoComplete="tel"
      returnKeyType="done"
      onChangeText={text => field.onChange(normalizeNumericText(text))}
    />
  );
}
