import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../services/api/apiClient';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { IconButton } from '../../../ui/IconButton';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { showToast } from '../../../ui/toast';

export function DeleteRatingButton({ ratingId }: { ratingId: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('rating');
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteRating(): Promise<void> {
    await api.delete('/ratings/{id}', { path: { id: ratingId } });
    invalidateQueries();
    showToast(t('ratings.deletion.done'));
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('ratings.deletion.action')}
        size={36}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('ratings.deletion.title')}
        message={t('ratings.deletion.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteRating}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
