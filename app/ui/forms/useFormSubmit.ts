import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFieldErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../services/api/apiError';
import { useSaveMutationKey } from './formLock';

/** Maps an API field path to the form field that shows its error, where their names differ. */
type FieldAliases<Values extends FieldValues> = Record<string, FieldPath<Values>>;

interface SubmitOptions<Values extends FieldValues> {
  fieldAliases?: FieldAliases<Values>;
  /** Called when the form's own validation stops a submit. */
  onInvalid?: () => void;
}

function setServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldAliases: FieldAliases<Values>,
): void {
  form.setError('root', { message: getErrorMessage(error) });

  for (const fieldError of error instanceof ApiError ? error.fieldErrors : []) {
    const fieldName = fieldAliases[fieldError.path] ?? (fieldError.path as FieldPath<Values>);
    // An error on a field that the form lacks could never be cleared, and would block every later submit.
    if (form.getValues(fieldName) !== undefined) {
      form.setError(fieldName, { message: getFieldErrorMessage(fieldError) });
    }
  }
}

/**
 * Returns the handler that validates `form` and calls `saveValues`, once at a time and with the fields locked.
 * If that rejects, the form keeps its values and shows the error beside each field and in its FormErrorNotice.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
  { fieldAliases = {}, onInvalid }: SubmitOptions<Values> = {},
): () => Promise<void> {
  const { t, i18n } = useTranslation();
  const isSubmittingRef = useRef(false);
  const saveMutation = useMutation({
    mutationKey: useSaveMutationKey(),
    mutationFn: (values: Values) => saveValues(values).catch(error => setServerErrors(form, error, fieldAliases)),
    // The values can hold a password, which must not stay in the cache after the form closes.
    gcTime: 0,
  });

  useEffect(() => form.watch(() => form.clearErrors('root')).unsubscribe, [form]);

  // The form holds its errors as translated text.
  useEffect(() => {
    const clearErrors = (): void => form.clearErrors();
    i18n.on('languageChanged', clearErrors);
    return () => i18n.off('languageChanged', clearErrors);
  }, [form, i18n]);

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    await form.handleSubmit(
      values => saveMutation.mutateAsync(values),
      () => {
        form.setError('root', { message: t('errors.validation_failed') });
        onInvalid?.();
      },
    )();
    isSubmittingRef.current = false;
  };
}
