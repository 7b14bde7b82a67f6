import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import { ApiError, isOutcomeUnknown } from '../../../services/api/apiError';
import { useAppDispatch } from '../../../state/hooks';
import { showToast } from '../../../ui/toast';
import { clearMemberStorage } from '../../common/session/memberStorage';
import { endSession } from '../../common/session/sessionSlices';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useSessionEnd } from '../../common/session/useSessionEnd';

export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id ?? '';
  const isUnconfirmedRef = useRef(false);

  async function finishDeletion(message: string): Promise<void> {
    await clearMemberStorage(userId);
    showToast(message);
  }

  // After a lost response, the only sign of the deletion is that the server rejects the token, in any request.
  useSessionEnd(() => isUnconfirmedRef.current && finishDeletion(t('accountData.probablyDeleted')));

  return async function deleteAccount() {
    try {
      await api.delete('/me', {});
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        isUnconfirmedRef.current = true;
        throw new ApiError('outcome_unknown', String(error));
      }
      throw error;
    }
    isUnconfirmedRef.current = false;
    // This also closes the screen, since its route exists for members only.
    dispatch(endSession());
    await finishDeletion(t('accountData.deleted'));
  };
}
