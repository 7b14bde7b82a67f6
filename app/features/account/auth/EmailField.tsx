import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../ui/forms/FormTextField';
import type { AuthFieldProps } from './authFieldProps';

export function EmailField<Values extends FieldValues>(fieldProps: AuthFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('auth.email')}
      icon="email-outline"
      isRequired
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
