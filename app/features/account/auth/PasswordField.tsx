import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import fieldLimits from '../../../services/api/fieldLimits.json';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import type { AuthFieldProps } from './authFieldProps';

const NEW_PASSWORD_LIMITS = fieldLimits.signUp.password;

interface PasswordFieldProps<Values extends FieldValues> extends AuthFieldProps<Values> {
  label: string;
  /** States and checks the length rule, and lets a password manager suggest the value. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      icon="lock-outline"
      isRequired
      limits={isNew ? NEW_PASSWORD_LIMITS : undefined}
      hint={isNew ? t('auth.passwordHint', NEW_PASSWORD_LIMITS) : undefined}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      submitBehavior="submit"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          variant="plain"
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { marginEnd: -spacing.sm },
});
