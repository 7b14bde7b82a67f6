import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode, isConnectionError } from '../../services/api/apiError';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

function NotFoundState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="magnifier"
      title={t('common.notFoundTitle')}
      message={t('errors.not_found')}
      isCompact={isCompact}
    >
      <Button label={t('common.keepBrowsing')} variant="tonal" onPress={navigation.goBack} />
    </EmptyState>
  );
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isUnreachable = isConnectionError(error);

  if (hasErrorCode(error, 'not_found')) {
    return <NotFoundState isCompact={isCompact} />;
  }
  return (
    <EmptyState
      illustration={isUnreachable ? 'antenna' : 'tools'}
      title={t(isUnreachable ? 'common.noConnectionTitle' : 'common.errorTitle')}
      message={getErrorMessage(error)}
      isCompact={isCompact}
    >
      <Button label={t('common.retry')} icon="refresh" variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}
