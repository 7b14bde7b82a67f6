import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useIsTextLarge } from '../../../ui/fontScale';
import type { IconName } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { SuggestedChanges } from './SuggestedChanges';

const KIND_ICONS: Record<Schemas['SuggestionKind'], IconName> = {
  new_store: 'storefront-outline',
  hours: 'clock-outline',
  phone: 'phone-outline',
  position: 'map-marker-outline',
  closed: 'store-off-outline',
};

function DecisionButtons({ suggestion: { id, kind } }: { suggestion: Schemas['Suggestion'] }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('store');
  const isClosure = kind === 'closed';
  const {
    mutate: sendDecision,
    isPending,
    variables: pendingAction,
  } = useMutation({
    mutationFn: (action: 'accept' | 'reject') => api.post(`/suggestions/{id}/${action}`, { path: { id } }),
    onSuccess: (_result, action) =>
      showToast(t(action === 'accept' ? 'suggestions.received.accepted' : 'suggestions.received.rejected')),
    // A failure can mean that the response was lost, or that someone else has decided.
    onSettled: invalidateQueries,
  });

  return (
    <View style={styles.row}>
      <Button
        label={t(isClosure ? 'suggestions.received.acceptClosure' : 'suggestions.received.accept')}
        variant={isClosure ? 'destructive' : 'filled'}
        isLoading={isPending && pendingAction === 'accept'}
        isDisabled={isPending && pendingAction !== 'accept'}
        onPress={() => sendDecision('accept')}
        style={styles.flexible}
      />
      <Button
        label={t(isClosure ? 'suggestions.received.rejectClosure' : 'suggestions.received.reject')}
        variant="neutral"
        isLoading={isPending && pendingAction === 'reject'}
        isDisabled={isPending && pendingAction !== 'reject'}
        onPress={() => sendDecision('reject')}
        style={styles.flexible}
      />
    </View>
  );
}

export function SuggestionCard({ suggestion }: { suggestion: Schemas['Suggestion'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { kind, storeName, memberCount, ownerDeadline } = suggestion;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isTextLarge && <IconTile icon={KIND_ICONS[kind]} size={44} />}
        <View style={styles.flexible}>
          <Text role="heading" variant="subtitle">
            {t(`suggestions.kinds.${kind}`)}
          </Text>
          <Text color="textSecondary">{storeName}</Text>
        </View>
      </View>
      {memberCount > 1 && (
        <Badge
          icon="account-group"
          label={t('suggestions.received.memberCount', { memberCount })}
          style={styles.badge}
        />
      )}
      {kind === 'closed' ? (
        <Notice message={t('suggestions.received.closureWarning')} />
      ) : (
        <SuggestedChanges suggestion={suggestion} />
      )}
      <DecisionButtons suggestion={suggestion} />
      {ownerDeadline !== null && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('suggestions.received.deadline', { date: formatDate(ownerDeadline) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  flexible: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
});
