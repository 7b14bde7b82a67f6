import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { useApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { listOpenClaimWarnings } from '../../marketplace/claims/openClaimWarnings';
import { useCoinBalance } from '../../owner/wallet/useCoinBalance';
import { DeletionConsequences } from './DeletionConsequences';
import { ExportDataRow } from './ExportDataRow';
import { useDeleteAccount } from './useDeleteAccount';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const user = useCurrentUser();
  const coinBalance = useCoinBalance();
  const [isConfirming, setIsConfirming] = useState(false);
  const countsQuery = useApiQuery('/me/counts', {});
  const customerClaimCount =
    countsQuery.isSuccess && !countsQuery.isFetching ? countsQuery.data.customerClaimCount : null;
  // It is also shown while the count is unknown.
  const listingNotices = countsQuery.data?.onceUnclaimedStoreCount === 0 ? [] : [t('ownership.accountDeletionNotice')];

  const confirmMessage =
    coinBalance > 0
      ? t('accountData.confirmMessageWithCoins', { coinWarning: t('accountData.coinWarning', { count: coinBalance }) })
      : t('accountData.confirmMessage');

  return (
    <Screen
      title={t('accountData.deleteAccount')}
      footer={
        <Button label={t('accountData.deleteMine')} variant="destructive" onPress={() => setIsConfirming(true)} />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <Text role="heading" variant="headline">
            {t('accountData.heading')}
          </Text>
          {user && (
            <Text color="textSecondary">{t('accountData.introduction', { email: isolateLtr(user.email) })}</Text>
          )}
        </View>
        <DeletionConsequences coinBalance={coinBalance} customerClaimCount={customerClaimCount} />
        {Boolean(countsQuery.data?.onceUnclaimedStoreCount) && (
          <Notice tone="landmark" icon="storefront-outline" message={t('ownership.accountDeletionNotice')} />
        )}
        <ListGroup title={t('accountData.exportFirst')}>
          <ExportDataRow />
        </ListGroup>
        <Text variant="caption" color="textSecondary">
          {t('accountData.retention')}
        </Text>
        {user?.suspensionReason && (
          <Text variant="caption" color="textSecondary">
            {t('accountData.suspendedRetention')}
          </Text>
        )}
      </ScrollView>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('accountData.confirmTitle')}
        message={[
          confirmMessage,
          ...listOpenClaimWarnings(t, 'invalidation', customerClaimCount),
          ...listingNotices,
        ].join(' ')}
        confirmLabel={t('accountData.confirm')}
        cancelLabel={t('accountData.cancel')}
        isDestructive
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
