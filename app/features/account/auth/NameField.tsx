import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../../services/api/fieldLimits.json';
import { FormTextField } from '../../../ui/forms/FormTextField';
import type { AuthFieldProps } from './authFieldProps';

export function NameField<Values extends FieldValues>(fieldProps: AuthFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('auth.name')}
      hint={t('auth.nameHint')}
      icon="account-outline"
      isRequired
      limits={fieldLimits.signUp.displayName}
      autoCapitalize="words"
      autoComplete="name"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
