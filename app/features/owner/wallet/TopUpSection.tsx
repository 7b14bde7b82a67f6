import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { ApiError } from '../../../services/api/apiError';
import type { Billing } from '../../../services/device/billing/billing';
import { useServices } from '../../../services/services';
import type { ArtworkName } from '../../../ui/artwork';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { User } from '../../common/session/sessionSlices';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { PackPicker, PackPickerSkeleton } from './PackPicker';
import { useCanMakePayments } from './useCanMakePayments';
import { useCoinPacks } from './useCoinPacks';

interface MessageCardProps {
  illustration: ArtworkName;
  title: string;
  message: string;
  children?: ReactNode;
}

function MessageCard({ illustration, title, message, children }: MessageCardProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        {!isTextLarge && <Illustration name={illustration} size={80} />}
        <View style={styles.messageText}>
          <Text variant="subtitle">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

function PurchasesUnavailable(): ReactElement {
  const { t } = useTranslation();

  return (
    <MessageCard illustration="lock" title={t('wallet.unavailableTitle')} message={t('wallet.unavailableMessage')} />
  );
}

/** Names no other way to pay, which Google Play's payments policy forbids. */
function CoinsNotSold(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MessageCard illustration="megaphone" title={t('wallet.notSoldTitle')} message={t('wallet.notSoldMessage')}>
      <Button
        label={t('wallet.openMyStores')}
        variant="tonal"
        icon="storefront-outline"
        onPress={() => navigation.navigate('MyStores')}
      />
    </MessageCard>
  );
}

function StorePacks({
  billing,
  buyer,
  missingCoins,
}: {
  billing: Billing;
  buyer: User;
  missingCoins: number;
}): ReactElement {
  const { t } = useTranslation();
  const { data: packs, error, refetch } = useCoinPacks(billing);
  const canMakePayments = useCanMakePayments(billing);

  if (!canMakePayments) {
    return (
      <MessageCard illustration="lock" title={t('wallet.restrictedTitle')} message={t('wallet.restrictedMessage')} />
    );
  }
  if (packs) {
    return packs.length > 0 ? (
      <PackPicker billing={billing} buyer={buyer} packs={packs} missingCoins={missingCoins} />
    ) : (
      <PurchasesUnavailable />
    );
  }
  if (error) {
    const message = error instanceof ApiError ? getErrorMessage(error) : t('wallet.packsErrorMessage');
    return (
      <MessageCard illustration="antenna" title={t('wallet.packsErrorTitle')} message={message}>
        <Button label={t('common.retry')} variant="tonal" icon="refresh" onPress={refetch} />
      </MessageCard>
    );
  }
  return <PackPickerSkeleton />;
}

export function TopUpSection({ missingCoins }: { missingCoins: number }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const buyer = useCurrentUser();
  if (!billing) {
    return <CoinsNotSold />;
  }

  return (
    <View style={styles.section}>
      <Text role="heading" variant="title">
        {t('wallet.topUp')}
      </Text>
      {buyer && <StorePacks billing={billing} buyer={buyer} missingCoins={missingCoins} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  card: { gap: spacing.md, padding: spacing.lg },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  messageText: { flex: 1 },
});
