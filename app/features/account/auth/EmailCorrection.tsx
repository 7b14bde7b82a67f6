import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import { Sheet } from '../../../ui/sheets/Sheet';
import { showToast } from '../../../ui/toast';
import { useUpdateCurrentUser } from '../../common/session/useUpdateCurrentUser';
import { EmailForm } from './EmailForm';
import { QuestionLink } from './QuestionLink';

interface EmailCorrectionProps {
  currentEmail: string;
  onCorrected: () => void;
}

/** Lets a member replace a mistyped address that is not verified yet. */
export function EmailCorrection({ currentEmail, onCorrected }: EmailCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const storeUser = useUpdateCurrentUser();
  const [isEditing, setIsEditing] = useState(false);

  async function correctEmail(email: string): Promise<void> {
    storeUser(await api.put('/me/email', { body: { email } }));
    setIsEditing(false);
    onCorrected();
    showToast(t('auth.resent'));
  }

  return (
    <>
      <QuestionLink question={t('auth.wrongEmail')} label={t('auth.correctEmail')} onPress={() => setIsEditing(true)} />
      <Sheet isVisible={isEditing} title={t('auth.correctEmail')} onClose={() => setIsEditing(false)}>
        <EmailForm initialEmail={currentEmail} sendCode={correctEmail} />
      </Sheet>
    </>
  );
}
