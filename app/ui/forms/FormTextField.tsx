import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from '../../i18n/errorMessages';
import { TextField, type TextFieldProps } from './TextField';

interface TextRules {
  isRequired?: boolean;
  /** An entry of the generated fieldLimits.json. */
  limits?: { minLength?: number; maxLength?: number };
}

interface FormTextFieldProps<Values extends FieldValues> extends TextRules, Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** Gives early feedback only; the server applies the full rules. */
function validateText(text: string, { isRequired, limits = {} }: TextRules): string | undefined {
  const { minLength = 0, maxLength = Infinity } = limits;
  if (text.trim() === '') {
    return isRequired ? getFieldErrorMessage({ code: 'required' }) : undefined;
  }
  if ([...text].length < minLength) {
    return getFieldErrorMessage({ code: 'too_short', limit: minLength });
  }
  if ([...text.trim()].length > maxLength) {
    return getFieldErrorMessage({ code: 'too_long', limit: maxLength });
  }
  return undefined;
}

/** A TextField bound to a form. A multiline one shows a character counter. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  isRequired,
  limits,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => validateText(text, { isRequired, limits }) },
  });
  const hasCounter = fieldProps.multiline && limits?.maxLength !== undefined;

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      hint={
        hasCounter ? t('common.countOfTotal', { current: [...field.value].length, total: limits.maxLength }) : undefined
      }
      {...fieldProps}
    />
  );
}
