import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../i18n/errorMessages';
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
  onRequestReview: () => void;
  onClose: () => void;
}

export function DuplicateSheet({ duplicateStoreId, onRequestReview, onClose }: DuplicateSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: store, error, isPending, refetch } = useApiQuery('/stores/{id}', { path: { id: duplicateStoreId } });

  function requestOwnership(): void {
    onClose();
    navigation.navigate('OwnershipRequest', { storeId: duplicateStoreId });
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
