import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { radii, spacing } from '../../../ui/theme';
import { AppealCard } from './AppealCard';

/** A review or a reply has no title, so its text identifies it. */
function renderAppeal(appeal: Schemas['Appeal']): ReactElement {
  const isUntitled = appeal.subjectType === 'rating' || appeal.subjectType === 'reply';
  const subjectTitle = (isUntitled && appeal.subjectText) || appeal.subjectTitle;
  return <AppealCard subject={{ ...appeal, subjectTitle }} appeal={appeal} />;
}

export function MyAppealsScreen(): ReactElement {
  const { t } = useTranslation();
  const appealsQuery = usePagedApiQuery('/me/appeals', {});

  return (
    <Screen title={t('appeals.title')}>
      <PaginatedList
        query={appealsQuery}
        renderItem={renderAppeal}
        skeleton={
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={200} borderRadius={radii.card} />
            <SkeletonBlock height={200} borderRadius={radii.card} />
          </Skeleton>
        }
        emptyState={
          <EmptyState illustration="shield" title={t('appeals.emptyTitle')} message={t('appeals.emptyMessage')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
