import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Billing, PackId } from '../../../services/device/billing/billing';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { radii, spacing } from '../../../ui/theme';
import type { User } from '../../common/session/sessionSlices';
import { UnverifiedEmailNotice } from '../../common/session/UnverifiedEmailNotice';
import { PackCard } from './PackCard';
import { useBuyPack } from './useBuyPack';
import { getDefaultPack, isBestValue, type PricedPack } from './useCoinPacks';

interface PackPickerProps {
  billing: Billing;
  buyer: User;
  packs: PricedPack[];
  /** What the balance lacks for a promotion, or 0. */
  missingCoins: number;
}

export function PackPicker({ billing, buyer, packs, missingCoins }: PackPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const purchase = useBuyPack(billing, buyer.id);
  const [selectedPackId, setSelectedPackId] = useState<PackId>();
  const selectedPack = packs.find(pack => pack.packId === selectedPackId) ?? getDefaultPack(packs, missingCoins);

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('wallet.topUp')} style={styles.packs}>
        {packs.map((pack, index) => (
          <PackCard
            key={pack.packId}
            pack={pack}
            stackSize={index + 1}
            isBestValue={isBestValue(pack, packs)}
            isSelected={pack === selectedPack}
            isDisabled={purchase.isPending}
            onSelect={() => setSelectedPackId(pack.packId)}
          />
        ))}
      </View>
      {missingCoins > 0 && (
        <Notice
          tone="primary"
          icon="lightning-bolt"
          message={t('wallet.missingCoins', { coins: t('wallet.coinCount', { count: missingCoins }) })}
        />
      )}
      <UnverifiedEmailNotice message={t('wallet.verifyNotice')} />
      {selectedPack && (
        <Button
          label={t('wallet.buy', {
            coins: t('wallet.coinCount', { count: selectedPack.coins }),
            price: formatPrice(selectedPack.amount, selectedPack.currency),
          })}
          isLoading={purchase.isPending}
          onPress={() => (buyer.emailVerified ? purchase.mutate(selectedPack) : navigation.navigate('VerifyEmail'))}
        />
      )}
    </View>
  );
}

export function PackPickerSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.picker}>
      <View style={styles.packs}>
        {[0, 1, 2].map(index => (
          <View key={index} style={styles.packPlaceholder}>
            <SkeletonBlock height={156} borderRadius={radii.card} />
          </View>
        ))}
      </View>
      <SkeletonBlock height={52} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  packs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xl },
  packPlaceholder: { flex: 1 },
});
