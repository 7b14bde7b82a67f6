import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';

/** Offers to delete the draft that a sent ownership request makes redundant. Either answer closes the screen. */
export function DraftDeletionSheet({ draft }: { draft: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('store');

  async function deleteDraft(): Promise<void> {
    await api.delete('/stores/{id}', { path: { id: draft.id } });
    invalidateQueries();
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('ownership.draft.title')}
      message={t('ownership.draft.message', { name: isolateText(draft.name) })}
      confirmLabel={t('ownership.draft.delete')}
      cancelLabel={t('ownership.draft.keep')}
      isDestructive
      onConfirm={deleteDraft}
      onClose={navigation.goBack}
    />
  );
}
