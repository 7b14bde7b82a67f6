import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../services/api/fieldLimits.json';
import { Button } from '../../ui/Button';
import { CodeField } from '../../ui/forms/CodeField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { useFormSubmit } from '../../ui/forms/useFormSubmit';
import { Illustration } from '../../ui/states/Illustration';
import { Text } from '../../ui/Text';
import { useIsShortWindow } from '../../ui/useIsShortWindow';

const CODE_DIGIT_COUNT = fieldLimits.redeemClaim.code.maxLength;

/** If `onSubmit` rejects, the form keeps the code and shows the reason. */
export function RedeemForm({ onSubmit }: { onSubmit: (code: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const form = useForm({ defaultValues: { code: '' } });
  const { field } = useController({ control: form.control, name: 'code' });
  const submitForm = useFormSubmit(form, ({ code }) => onSubmit(code));
  const { errors, isSubmitting } = form.formState;

  const submitButton = (
    <Button
      label={t('offerManagement.redeem')}
      isDisabled={field.value.length < CODE_DIGIT_COUNT}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );

  return (
    <FormScreen title={t('offerManagement.redeemTitle')} footer={submitButton}>
      {!isShortWindow && <Illustration name="ticket" size={132} />}
      <Text variant="bodyLarge" color="textSecondary" isCentered>
        {t('offerManagement.redeemInstruction')}
      </Text>
      <CodeField
        label={t('claims.code')}
        digitCount={CODE_DIGIT_COUNT}
        value={field.value}
        errorMessage={errors.root?.message}
        autoFocus
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
