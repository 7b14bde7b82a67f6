import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { PagedQuery } from '../../services/api/queries';
import { Notice } from '../Notice';
import { TextLink } from '../TextLink';
import { spacing, useTheme } from '../theme';

interface PageStatusProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => unknown;
}

function PageStatus({ isLoading, hasFailed, onRetry }: PageStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isLoading) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.status} />;
  }
  if (hasFailed) {
    const retryLink = <TextLink label={t('common.retry')} onPress={onRetry} />;
    return <Notice tone="neutral" message={t('common.nextPageFailed')} action={retryLink} style={styles.status} />;
  }
  return null;
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement {
  return (
    <PageStatus
      isLoading={query.isFetchingNextPage}
      hasFailed={query.isFetchNextPageError}
      onRetry={query.fetchNextPage}
    />
  );
}

/** Stands in for a section that continues a list, while that section has no rows. */
export function NextSectionStatus({ query }: { query: PagedQuery<unknown> }): ReactElement {
  return <PageStatus isLoading={query.isLoading} hasFailed={query.isError} onRetry={query.refetch} />;
}

const styles = StyleSheet.create({
  status: { margin: spacing.lg },
});
