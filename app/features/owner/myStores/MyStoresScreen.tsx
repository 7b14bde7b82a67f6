import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useRefreshScreen } from '../../../services/api/invalidation';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { spacing } from '../../../ui/theme';
import { UnverifiedEmailNotice } from '../../common/session/UnverifiedEmailNotice';
import { HiddenNotice } from '../../marketplace/moderation/HiddenNotice';
import { OpenRequestNotice } from '../../marketplace/stores/OpenRequestNotice';
import { useOpenStoreRequests } from '../../marketplace/stores/useOpenStoreRequests';
import { ReceivedInvitations } from '../staff/ReceivedInvitations';
import { useMemberships } from '../staff/useMemberships';
import { ReceivedSuggestionsNotice } from '../suggestions/ReceivedSuggestionsNotice';
import { BalanceChip } from '../wallet/BalanceChip';
import { DraftStoreCard } from './DraftStoreCard';
import { MembershipSection } from './MembershipSection';
import { PublishedStoreCard } from './PublishedStoreCard';
import { UnpublishedStoreCard } from './UnpublishedStoreCard';

function renderStoreCard(store: Schemas['Store'], openRequests: Schemas['StoreRequest'][]): ReactElement {
  switch (store.status) {
    case 'published':
      return <PublishedStoreCard store={store} />;
    case 'draft':
      return openRequests.some(request => request.storeId === store.id) ? (
        <UnpublishedStoreCard store={store} />
      ) : (
        <DraftStoreCard store={store} />
      );
    case 'hidden':
      return (
        <UnpublishedStoreCard store={store}>
          <HiddenNotice subjectType="store" subject={store} title={store.name} />
        </UnpublishedStoreCard>
      );
  }
}

export function MyStoresScreen({ navigation }: StackScreenProps<'MyStores'>): ReactElement {
  const { t } = useTranslation();
  const storesQuery = usePagedApiQuery('/me/stores', {});
  const refreshScreen = useRefreshScreen();
  const openRequests = useOpenStoreRequests();
  const membershipsQuery = useMemberships();
  const isStaff = Boolean(membershipsQuery.data?.data.length);
  const isNewOwner = !membershipsQuery.isLoading && !isStaff && openRequests.length === 0;
  // Once a store is published, its next step is the screen's main action.
  const isAddingPrimary = !isStaff && storesQuery.data?.every(store => store.status !== 'published');
  const addStore = (): void => navigation.navigate('StoreForm');

  const headerActions = (
    <>
      {!isAddingPrimary && <IconButton icon="plus" label={t('myStores.add')} onPress={addStore} />}
      <BalanceChip />
    </>
  );

  return (
    <Screen
      title={t('myStores.title')}
      headerActions={headerActions}
      footer={isAddingPrimary && <Button label={t('myStores.add')} icon="plus" onPress={addStore} />}
    >
      <PaginatedList
        query={storesQuery}
        renderItem={store => renderStoreCard(store, openRequests)}
        header={
          <>
            <UnverifiedEmailNotice message={t('myStores.unverifiedNotice')} style={styles.notice} />
            <ReceivedInvitations style={styles.notice} />
            <ReceivedSuggestionsNotice style={styles.notice} />
            {openRequests.map(request => (
              <OpenRequestNotice key={request.id} request={request} style={styles.notice} />
            ))}
            <MembershipSection hasOwnStores={Boolean(storesQuery.data?.length)} />
          </>
        }
        isCompact={false}
        onRefresh={refreshScreen}
        skeleton={<MyStoresSkeleton />}
        emptyState={
          isNewOwner && (
            <EmptyState illustration="store" title={t('myStores.emptyTitle')} message={t('myStores.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}

function MyStoresSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <Card>
        <SkeletonBlock height={176} borderRadius={0} />
        <View style={styles.skeletonBody}>
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock width="80%" height={12} />
          <SkeletonBlock height={60} />
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  skeleton: { paddingHorizontal: spacing.lg },
  skeletonBody: { gap: spacing.md, padding: spacing.md },
});
