import { type ReactElement, useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Coin } from '../../app/features/owner/wallet/Coin';
import { createFormatters } from '../../app/i18n/formatters';
import { Button } from '../../app/ui/Button';
import { Text } from '../../app/ui/Text';
import { lightColors, radii, spacing } from '../../app/ui/theme';
import { type PaymentRequest, type PaymentStatus, setPaymentRequestListener } from './paymentRequests';

/** Stands in for the operating system's payment sheet, so it follows neither the app's language nor its theme. */
export function FakePaymentSheet(): ReactElement | null {
  const [request, setRequest] = useState<PaymentRequest>();

  useEffect(() => setPaymentRequestListener(setRequest), []);

  function closeSheet(status: PaymentStatus): void {
    setRequest(undefined);
    request?.resolve(status);
  }

  if (!request) {
    return null;
  }
  const { packId, amount, currency } = request.price;

  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={() => closeSheet('cancelled')}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <View>
            <Text role="heading" variant="title">
              Test payment
            </Text>
            <Text color="textSecondary">This development build charges no money.</Text>
          </View>
          <View style={styles.product}>
            <Coin size={44} />
            <Text variant="subtitle" style={styles.productId}>
              {packId}
            </Text>
            <Text variant="title">{createFormatters('en').formatPrice(amount, currency)}</Text>
          </View>
          <Button label="Pay" variant="contrast" onPress={() => closeSheet('paid')} />
          <View style={styles.alternatives}>
            <Button
              label="Decline"
              variant="neutral"
              onPress={() => closeSheet('declined')}
              style={styles.alternative}
            />
            <Button
              label="Approve later"
              variant="neutral"
              onPress={() => closeSheet('pending')}
              style={styles.alternative}
            />
          </View>
          <Button label="Cancel" variant="text" onPress={() => closeSheet('cancelled')} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: lightColors.scrim },
  sheet: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: lightColors.surface,
  },
  product: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: lightColors.divider,
    borderRadius: radii.card,
  },
  productId: { flex: 1 },
  alternatives: { flexDirection: 'row', gap: spacing.md },
  alternative: { flexGrow: 1 },
});
