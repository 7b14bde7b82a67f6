import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateLtr, isolateText } from '../../../i18n/bidi';
import type { StackScreenProps } from '../../../navigation/routes';
import { hasErrorCode } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { ErrorState } from '../../../ui/states/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { radii, spacing } from '../../../ui/theme';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useSignOut } from '../../common/session/useSignOut';
import { InvitationMessage } from './InvitationMessage';
import { PendingInvitation } from './PendingInvitation';
import { useMemberships } from './useMemberships';

function JoinedState({ membership: { role, store } }: { membership: Schemas['StaffMembership'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opensRedeem = role === 'cashier' && store.allowedActions.includes('redeem');

  return (
    <EmptyState
      illustration="store"
      title={t('staff.joinedTitle')}
      message={t('staff.joinedMessage', { name: isolateText(store.name) })}
    >
      {opensRedeem ? (
        <Button
          label={t('offerManagement.redeemTitle')}
          onPress={() => navigation.dispatch(StackActions.replace('Redeem', { storeId: store.id }))}
        />
      ) : (
        <Button label={t('myStores.title')} onPress={() => navigation.navigate('MyStores', undefined, { pop: true })} />
      )}
    </EmptyState>
  );
}

function MemberInvitation({ invitationId, email }: { invitationId: string; email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const membershipsQuery = useMemberships();
  const invitationQuery = useApiQuery('/staff-invitations/{id}', { path: { id: invitationId } });
  // An accepted invitation is deleted, and the membership has its id.
  const membership = membershipsQuery.data?.data.find(({ id }) => id === invitationId);
  const isMissing =
    hasErrorCode(invitationQuery.error, 'not_found') || hasErrorCode(invitationQuery.error, 'validation_failed');
  const invitation = invitationQuery.data;

  if (membership) {
    return (
      <InvitationMessage>
        <JoinedState membership={membership} />
      </InvitationMessage>
    );
  }
  if (isMissing && !membershipsQuery.isFetching) {
    return (
      <InvitationMessage>
        <EmptyState
          illustration="magnifier"
          title={t('staff.unavailableTitle')}
          message={t('staff.unavailableMessage', { email: isolateLtr(email) })}
        >
          <Button label={t('common.keepBrowsing')} variant="tonal" onPress={navigation.goBack} />
          <Button label={t('staff.switchAccount')} variant="neutral" onPress={signOut} />
        </EmptyState>
      </InvitationMessage>
    );
  }
  if (invitation?.status === 'pending') {
    return <PendingInvitation invitation={invitation} />;
  }
  if (invitation) {
    return (
      <InvitationMessage>
        <EmptyState
          illustration="envelope"
          title={t(`staff.closedTitles.${invitation.status}`)}
          message={t('staff.closedMessage', { name: isolateText(invitation.store.name) })}
        >
          <Button label={t('common.keepBrowsing')} variant="tonal" onPress={navigation.goBack} />
        </EmptyState>
      </InvitationMessage>
    );
  }
  return (
    <InvitationMessage>
      {invitationQuery.error && !isMissing ? (
        <ErrorState error={invitationQuery.error} onRetry={invitationQuery.refetch} />
      ) : (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={236} borderRadius={radii.card} />
          <SkeletonBlock height={96} borderRadius={radii.card} />
        </Skeleton>
      )}
    </InvitationMessage>
  );
}

/** The invitation's link opens it for anyone. It stays below the sign-in and verify screens, which return to it. */
export function StaffInvitationScreen({ route, navigation }: StackScreenProps<'StaffInvitation'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (user?.emailVerified) {
    return <MemberInvitation invitationId={route.params.invitationId} email={user.email} />;
  }
  return (
    <InvitationMessage>
      {user ? (
        <EmptyState illustration="envelope" title={t('staff.verifyTitle')} message={t('staff.verifyMessage')}>
          <Button label={t('auth.verify')} onPress={() => navigation.navigate('VerifyEmail')} />
        </EmptyState>
      ) : (
        <EmptyState illustration="envelope" title={t('staff.signInTitle')} message={t('staff.signInMessage')}>
          <Button label={t('session.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Button label={t('session.signUp')} variant="tonal" onPress={() => navigation.navigate('SignUp')} />
        </EmptyState>
      )}
    </InvitationMessage>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
