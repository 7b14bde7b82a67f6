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

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState illustration="magnifier" title={t('common.notFoundTitle')} message={message} isCompact={isCompact} />
    );
  }
  return (
    <EmptyState
      illustration={isConnectionError(error) ? 'antenna' : 'tools'}
      title={t('common.errorTitle')}
      message={message}
      isCompact={isCompact}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
