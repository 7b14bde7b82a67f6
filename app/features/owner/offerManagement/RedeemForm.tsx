import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import fieldLimits from '../../../services/api/fieldLimits.json';
import { Button } from '../../../ui/Button';
import { LimitedFontScale } from '../../../ui/fontScale';
import { CodeField } from '../../../ui/forms/CodeField';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';
import { useStoreName } from '../../marketplace/stores/useStoreName';
import { checkCode, isAccessDenied, type Redemption } from './redemption';

const CODE_DIGIT_COUNT = fieldLimits.redeemClaim.code.maxLength;

interface RedeemFormProps {
  userId: string;
  storeId: string;
  initialCode?: string;
  onResult: (redemption: Redemption) => void;
  onAccessDenied: () => void;
}

/** Checks a code once it is complete. After an unknown code or a failed request, it keeps the code and says why. */
export function RedeemForm({ userId, storeId, initialCode, onResult, onAccessDenied }: RedeemFormProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const storeName = useStoreName(storeId);
  const isShortWindow = useIsShortWindow();
  const form = useForm({ defaultValues: { code: initialCode ?? '' } });
  const { field } = useController({ control: form.control, name: 'code' });
  const { errors, isSubmitting } = form.formState;
  const isComplete = field.value.length === CODE_DIGIT_COUNT;

  const submitForm = useFormSubmit(form, async ({ code }) => {
    try {
      onResult(await checkCode(api, userId, storeId, code));
    } catch (error) {
      if (!isAccessDenied(error)) {
        throw error;
      }
      onAccessDenied();
    }
  });

  const submitCompleteCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (isComplete) {
      submitCompleteCode();
    }
  }, [isComplete]);

  const submitButton = (
    <Button
      label={t('offerManagement.checkCode')}
      isDisabled={!isComplete}
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );

  return (
    <FormScreen title={t('offerManagement.redeemTitle')} subtitle={storeName} footer={submitButton}>
      {!isShortWindow && <Illustration name="ticket" size={132} />}
      {/* At full scale, the instruction would push the code's error off the screen. */}
      <LimitedFontScale>
        <Text variant="bodyLarge" color="textSecondary" isCentered>
          {t('offerManagement.redeemInstruction')}
        </Text>
      </LimitedFontScale>
      <CodeField
        label={t('claims.code')}
        digitCount={CODE_DIGIT_COUNT}
        value={field.value}
        errorMessage={errors.root?.message}
        autoFocus={initialCode === undefined}
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
