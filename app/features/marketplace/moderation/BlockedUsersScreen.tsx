import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePagedApiQuery } from '../../../services/api/queries';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { BlockedUserRow } from './BlockedUserRow';

const SKELETON_ROW_COUNT = 4;

function BlockedUsersSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={66} borderRadius={radii.card} />
      ))}
    </Skeleton>
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blocksQuery = usePagedApiQuery('/me/blocks', {});

  const explanation = (
    <Text color="textSecondary" style={styles.explanation}>
      {t('moderation.blockedExplanation')}
    </Text>
  );

  return (
    <Screen title={t('moderation.blockedUsers')}>
      <PaginatedList
        query={blocksQuery}
        header={blocksQuery.data?.length ? explanation : undefined}
        renderItem={block => <BlockedUserRow block={block} />}
        skeleton={<BlockedUsersSkeleton />}
        emptyState={
          <EmptyState
            illustration="shield"
            title={t('moderation.noBlocksTitle')}
            message={t('moderation.noBlocksMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
