import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { PatternBackground } from '../../../ui/PatternBackground';
import { Screen } from '../../../ui/Screen';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { ListingPhoto } from '../../common/categories/ListingPhoto';

const RIGHT_ICONS = {
  redeem: 'ticket-confirmation-outline',
  edit: 'pencil-outline',
  reply: 'reply-outline',
  readAnalytics: 'chart-bar',
} as const;

const RIGHTS_BY_ROLE = { cashier: ['redeem'], manager: ['redeem', 'edit', 'reply', 'readAnalytics'] } as const;

export function PendingInvitation({ invitation }: { invitation: Schemas['StaffInvitationDetails'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('staff');
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const { id, role, store, hasRatings } = invitation;

  const acceptMutation = useMutation({
    mutationFn: () => api.post('/staff-invitations/{id}/accept', { path: { id } }),
    // The reloaded memberships replace this view, also after a lost response.
    onSettled: () => invalidateQueries(),
  });
  const declineMutation = useMutation({
    mutationFn: () => api.post('/staff-invitations/{id}/decline', { path: { id } }),
    onSuccess: () => {
      showToast(t('staff.declined'));
      navigation.goBack();
    },
    onSettled: () => invalidateQueries(),
  });

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={t('staff.accept')}
        isLoading={acceptMutation.isPending}
        isDisabled={declineMutation.isPending}
        onPress={() => (hasRatings ? setIsWarningVisible(true) : acceptMutation.mutate())}
        style={styles.acceptButton}
      />
      <Button
        label={t('staff.decline')}
        variant="neutral"
        isLoading={declineMutation.isPending}
        isDisabled={acceptMutation.isPending}
        onPress={declineMutation.mutate}
        style={styles.declineButton}
      />
    </View>
  );

  return (
    <Screen title={t('staff.invitationTitle')} footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.summary}>
          <PatternBackground
            topColor="primaryContainer"
            bottomColor="surface"
            patternColor="surface"
            patternOpacity={0.9}
          />
          <ListingPhoto url={store.thumbnailUrl} category={store.category} size={96} style={styles.photo} />
          <Text variant="label" color="primary" isCentered>
            {t(`staff.invitedAs.${role}`)}
          </Text>
          <Text role="heading" variant="headline" isCentered>
            {store.name}
          </Text>
          {store.address !== '' && (
            <Text color="textSecondary" isCentered>
              {isolateText(store.address)}
            </Text>
          )}
        </Card>
        <Text color="textSecondary">{t('staff.conditions')}</Text>
        <ListGroup title={t('staff.rightsTitle')}>
          {RIGHTS_BY_ROLE[role].map(right => (
            <ListRow key={right} icon={RIGHT_ICONS[right]} label={t(`staff.rights.${right}`)} />
          ))}
        </ListGroup>
      </ScrollView>
      <ConfirmSheet
        isVisible={isWarningVisible}
        title={t('staff.ratingsTitle')}
        message={t('staff.ratingsMessage', { name: isolateText(store.name) })}
        confirmLabel={t('staff.acceptAndDelete')}
        isDestructive
        onConfirm={() => acceptMutation.mutate()}
        onClose={() => setIsWarningVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  photo: { alignSelf: 'center', marginBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  acceptButton: { flexGrow: 4 },
  declineButton: { flexGrow: 1 },
});
