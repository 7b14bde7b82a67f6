import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';

const MIN_SUMMARY_WIDTH = 96;

export function BlockedUserRow({ block }: { block: Schemas['Block'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('block');

  const { mutate: removeBlock, isPending } = useMutation({
    mutationFn: () => api.delete('/me/blocks/{id}', { path: { id: block.id } }),
    onSuccess: () => {
      showToast(t('moderation.unblocked', { name: isolateText(block.displayName) }));
      return invalidateQueries();
    },
  });

  return (
    <Card style={styles.row}>
      {block.storeId ? <IconTile icon="storefront-outline" /> : <Avatar name={block.displayName} />}
      <View accessible style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Text variant="label" numberOfLines={2}>
          {block.displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('moderation.blockedSince', { date: formatDate(block.createdAt) })}
        </Text>
      </View>
      <Button
        label={t('moderation.unblock')}
        variant="tonal"
        size="small"
        isLoading={isPending}
        onPress={removeBlock}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
  },
  summary: { flexGrow: 1 },
});
