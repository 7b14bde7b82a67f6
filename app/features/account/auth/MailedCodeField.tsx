import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from '../../../ui/forms/CodeField';
import type { AuthFieldProps } from './authFieldProps';

interface MailedCodeFieldProps<Values extends FieldValues> extends Pick<AuthFieldProps<Values>, 'control' | 'name'> {
  label: string;
  digitCount: number;
  /** Called when the last digit is entered. */
  onComplete: () => void;
}

export function MailedCodeField<Values extends FieldValues>({
  control,
  name,
  label,
  digitCount,
  onComplete,
}: MailedCodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: code => code.length === digitCount || t('auth.codeIncomplete', { digitCount }) },
  });

  function changeCode(code: string): void {
    // A keystroke past the last digit repeats the code, and must not use up another attempt.
    if (code === field.value) {
      return;
    }
    field.onChange(code);
    if (code.length === digitCount) {
      onComplete();
    }
  }

  return (
    <CodeField
      label={label}
      digitCount={digitCount}
      value={field.value}
      onChange={changeCode}
      errorMessage={fieldState.error?.message}
      autoFocus
    />
  );
}
