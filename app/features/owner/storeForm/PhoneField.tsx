import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { TextField } from '../../../ui/forms/TextField';
import type { IconName } from '../../../ui/Icon';
import { normalizeNumericText } from './normalizeNumericText';

interface PhoneFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  icon: IconName;
}

/** Converts digits as they are typed, because groups of Arabic-Indic digits are laid out from right to left. */
export function PhoneField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  icon,
}: PhoneFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      label={label}
      hint={hint}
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
