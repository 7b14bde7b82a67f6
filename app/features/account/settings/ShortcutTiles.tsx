import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApiQuery } from '../../../services/api/queries';
import { Card, CardSummary } from '../../../ui/Card';
import type { IconName } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { spacing, type Tone, typography } from '../../../ui/theme';
import { useMemberships } from '../../owner/staff/useMemberships';
import { useCoinBalance } from '../../owner/wallet/useCoinBalance';

/** The window widths, at normal text size, that fit four and two tiles in a row. */
const MIN_FOUR_COLUMN_WIDTH = 360;
const MIN_TWO_COLUMN_WIDTH = 175;

function useTileFlexBasis(): DimensionValue {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_FOUR_COLUMN_WIDTH) {
    return '20%';
  }
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '40%' : '100%';
}

interface ShortcutTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Absent while the counts are loading or unavailable. The shortcut works without it. */
  caption: string | undefined;
  onPress: () => void;
}

function ShortcutTile({ icon, tone, label, caption, onPress }: ShortcutTileProps): ReactElement {
  const flexBasis = useTileFlexBasis();

  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <CardSummary style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="label" isCentered style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered style={styles.caption}>
          {caption}
        </Text>
      </CardSummary>
    </Card>
  );
}

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useApiQuery('/me/counts', {});
  const membershipCount = useMemberships().data?.data.length ?? 0;
  const coinBalance = useCoinBalance();

  return (
    <View style={styles.row}>
      <ShortcutTile
        icon="storefront-outline"
        tone="primary"
        label={t('myStores.title')}
        caption={counts && t('stores.storeCount', { count: counts.storeCount + membershipCount })}
        onPress={() => navigation.navigate('MyStores')}
      />
      <ShortcutTile
        icon="wallet-outline"
        tone="warning"
        label={t('wallet.title')}
        caption={t('wallet.coinCount', { count: coinBalance })}
        onPress={() => navigation.navigate('Wallet')}
      />
      <ShortcutTile
        icon="ticket-confirmation-outline"
        tone="success"
        label={t('claims.title')}
        caption={counts && t('account.claimCount', { count: counts.openClaimCount })}
        onPress={() => navigation.navigate('MyClaims')}
      />
      <ShortcutTile
        icon="heart-outline"
        tone="landmark"
        label={t('favorites.title')}
        caption={counts && t('stores.storeCount', { count: counts.favoriteCount })}
        onPress={() => navigation.navigate('Favorites')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1 },
  summary: { alignItems: 'center', paddingVertical: spacing.md },
  label: { marginTop: spacing.xs },
  caption: { minHeight: typography.caption.lineHeight },
});
