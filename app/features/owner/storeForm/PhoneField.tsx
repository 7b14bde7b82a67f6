import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { TextField } from '../../../ui/forms/TextField';
import type { IconName } from '../../../ui/Icon';
import { normalizeNumericText } from './normalizeNumericText';
import type { StoreFormValues } from './storeFormValues';

interface PhoneFieldProps {
  control: Control<StoreFormValues>;
  name: 'phone' | 'whatsapp';
  label: string;
  icon: IconName;
}

/** Converts digits as they are typed, because groups of Arabic-Indic digits are laid out from right to left. */
export function PhoneField({ control, name, label, icon }: PhoneFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      label={label}
      icon={icon}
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
