import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../i18n/errorMessages';
import type { StackRoutes } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/sheets/Sheet';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { Text } from '../../../ui/Text';
import { TextLink } from '../../../ui/TextLink';
import { ListedStoreCard } from './ListedStoreCard';

interface DuplicateSheetProps {
  /** The listed store that the server named when it refused a write. */
  duplicateStoreId: string;
  refusedStore: Schemas['Store'];
  /** The sheet is over the form of `refusedStore`. */
  isInForm?: boolean;
  onRequestReview: () => void;
  onClose: () => void;
}

export function DuplicateSheet({
  duplicateStoreId,
  refusedStore,
  isInForm,
  onRequestReview,
  onClose,
}: DuplicateSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: store, error, isPending, refetch } = useApiQuery('/stores/{id}', { path: { id: duplicateStoreId } });

  function requestOwnership(): void {
    onClose();
    const isOwnDraft = refusedStore.status === 'draft' && !refusedStore.wasUnclaimed;
    const draftStoreId = isOwnDraft ? refusedStore.id : undefined;
    const params: StackRoutes['OwnershipRequest'] = { storeId: duplicateStoreId, draftStoreId };
    // A refused draft is saved, so its form can close. Another store's form can hold unsaved edits.
    const createAction = isInForm && isOwnDraft ? StackActions.replace : StackActions.push;
    navigation.dispatch(createAction('OwnershipRequest', params));
  }

  function requestReview(): void {
    onClose();
    onRequestReview();
  }

  return (
    <Sheet isVisible title={t('ownership.duplicate.title')} onClose={onClose}>
      <Text variant="bodyLarge" color="textSecondary">
        {t('errors.store_duplicate')}
      </Text>
      {isPending && (
        <Skeleton>
          <SkeletonBlock height={82} />
        </Skeleton>
      )}
      {store && <ListedStoreCard store={store} />}
      {!store && error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={<TextLink label={t('common.retry')} onPress={refetch} />}
        />
      )}
      <Button label={t('ownership.duplicate.mine')} onPress={requestOwnership} />
      <Button label={t('ownership.duplicate.different')} variant="neutral" onPress={requestReview} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('ownership.duplicate.hint')}
      </Text>
    </Sheet>
  );
}
