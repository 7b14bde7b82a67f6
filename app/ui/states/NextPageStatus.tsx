import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { PagedQuery } from '../../services/api/queries';
import { Notice } from '../Notice';
import { TextLink } from '../TextLink';
import { spacing, useTheme } from '../theme';

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.status} />;
  }
  if (query.isFetchNextPageError) {
    const retryLink = <TextLink label={t('common.retry')} onPress={query.fetchNextPage} />;
    return <Notice tone="neutral" message={t('common.nextPageFailed')} action={retryLink} style={styles.status} />;
  }
  return null;
}

const styles = StyleSheet.create({
  status: { margin: spacing.lg },
});
