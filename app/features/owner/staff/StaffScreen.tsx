import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useRefreshScreen } from '../../../services/api/invalidation';
import { useApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { QueryView } from '../../../ui/states/QueryView';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { useRefreshControl } from '../../../ui/states/useRefreshControl';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

function StaffList({ members, invitations }: Schemas['Staff']): ReactElement {
  const { t } = useTranslation();

  if (members.length === 0 && invitations.length === 0) {
    return <EmptyState illustration="envelope" title={t('staff.emptyTitle')} message={t('staff.emptyMessage')} />;
  }
  return (
    <View style={styles.list}>
      {members.length > 0 && (
        <ListGroup title={t('staff.members')}>
          {members.map(member => (
            <MemberRow key={member.id} member={member} />
          ))}
        </ListGroup>
      )}
      {invitations.length > 0 && (
        <ListGroup title={t('staff.invitations')}>
          {invitations.map(invitation => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </ListGroup>
      )}
      <Text variant="caption" color="textSecondary">
        {t('staff.ownerOnly')}
      </Text>
    </View>
  );
}

export function StaffScreen({ route, navigation }: StackScreenProps<'Staff'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const { data: store } = useApiQuery('/stores/{id}', { path: { id: storeId } });
  const staffQuery = useApiQuery('/stores/{id}/staff', { path: { id: storeId } });
  const refreshControl = useRefreshControl(useRefreshScreen());

  const footer =
    store && store.status !== 'published' ? (
      <Notice message={t('errors.store_not_published')} />
    ) : (
      <Button
        label={t('staff.invite')}
        icon="account-plus-outline"
        onPress={() => navigation.navigate('StaffInvite', { storeId })}
      />
    );
  const skeleton = (
    <Skeleton style={styles.list}>
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock height={148} borderRadius={radii.card} />
    </Skeleton>
  );

  return (
    <Screen title={t('staff.title')} subtitle={store?.name} footer={footer}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <QueryView query={staffQuery} skeleton={skeleton}>
          {staff => <StaffList {...staff} />}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  list: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
