import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { EmailField } from './EmailField';

interface EmailFormProps {
  initialEmail?: string;
  sendCode: (email: string) => Promise<void>;
}

/** Asks for the address to which a code is sent. */
export function EmailForm({ initialEmail = '', sendCode }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submitEmail = useFormSubmit(form, ({ email }) => sendCode(email.trim()));

  return (
    <>
      <EmailField control={form.control} name="email" autoFocus enterKeyHint="send" onSubmitEditing={submitEmail} />
      <SubmitButton control={form.control} label={t('auth.sendCode')} onPress={submitEmail} />
    </>
  );
}
