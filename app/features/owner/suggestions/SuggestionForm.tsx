import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { UnverifiedEmailNotice } from '../../common/session/UnverifiedEmailNotice';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import type { StoreFormValues } from '../storeForm/storeFormValues';
import { type GetFieldRef, useScrollToFirstError } from '../storeForm/useScrollToFirstError';

interface SuggestionFormProps {
  title: string;
  form: UseFormReturn<StoreFormValues>;
  sendValues: (values: StoreFormValues) => Promise<unknown>;
  /** Called when the form's own validation stops a submit. */
  onInvalid?: () => void;
  /** Follows the submit button. */
  secondaryButton?: ReactNode;
  children: (getFieldRef: GetFieldRef) => ReactNode;
}

/** The screen around a suggestion's fields, which are those of the store form. */
export function SuggestionForm({
  title,
  form,
  sendValues,
  onInvalid,
  secondaryButton,
  children: renderFields,
}: SuggestionFormProps): ReactElement {
  const { t } = useTranslation();
  const { scrollRef, contentRef, getFieldRef } = useScrollToFirstError(form);
  const submitForm = useFormSubmit(
    form,
    async values => {
      Keyboard.dismiss();
      await sendValues(values);
      showToast(t('suggestions.sent'));
    },
    { fieldAliases: { lat: 'position' }, onInvalid },
  );

  // The refusal of an unverified member is outdated once they return from the verify screen.
  const isEmailVerified = useCurrentUser()?.emailVerified;
  useEffect(() => form.clearErrors('root'), [form, isEmailVerified]);

  const footer = (
    <>
      <SubmitButton control={form.control} label={t('suggestions.send')} onPress={submitForm} />
      {secondaryButton}
    </>
  );

  return (
    <FormScreen title={title} footer={footer} scrollRef={scrollRef}>
      <View ref={contentRef} style={styles.fields}>
        <UnverifiedEmailNotice message={t('suggestions.unverifiedNotice')} />
        {renderFields(getFieldRef)}
      </View>
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
