import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { IconButton } from '../../../ui/IconButton';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { showToast } from '../../../ui/toast';

const SUBJECTS = {
  rating: { pathTemplate: '/ratings/{id}', keyPrefix: 'ratings.deletion' },
  reply: { pathTemplate: '/ratings/{id}/reply', keyPrefix: 'ratings.replyDeletion' },
} as const;

interface DeleteRatingButtonProps {
  ratingId: string;
  /** The whole rating, or only the owner's reply to it. */
  subject?: keyof typeof SUBJECTS;
}

export function DeleteRatingButton({ ratingId, subject = 'rating' }: DeleteRatingButtonProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('rating');
  const [isConfirming, setIsConfirming] = useState(false);
  const { pathTemplate, keyPrefix } = SUBJECTS[subject];

  async function deleteSubject(): Promise<void> {
    await api.delete(pathTemplate, { path: { id: ratingId } });
    invalidateQueries();
    showToast(t(`${keyPrefix}.done`));
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t(`${keyPrefix}.action`)}
        size={36}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`)}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteSubject}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
