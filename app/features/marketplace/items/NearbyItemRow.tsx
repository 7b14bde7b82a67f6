import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { useIsTextLarge } from '../../../ui/fontScale';
import { MetaRow } from '../../../ui/MetaRow';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
import { OpenStatusLabel } from '../stores/OpenStatusLabel';
import { PromotedBadge } from '../stores/PromotedBadge';
import { useFormatStoreDistance } from '../stores/useFormatStoreDistance';
import { ItemPrice } from './ItemPrice';
import { hasLongAmount, usePriceText } from './usePriceText';

interface NearbyItemRowProps {
  item: Schemas['NearbyItem'];
  /** For a list of one product, whose rows differ by their store. */
  isTitledByStore?: boolean;
  /** Says that the price is a good one. */
  priceBadge?: ReactNode;
  /** Called in addition to opening the item. */
  onOpen?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function NearbyItemRow({ item, isTitledByStore, priceBadge, onOpen, style }: NearbyItemRowProps): ReactElement {
  const navigation = useNavigation();
  const formatStoreDistance = useFormatStoreDistance();
  const unitPrice = usePriceText().formatUnitPrice(item);
  const isStatusCompact = useIsNarrowLayout() || !isTitledByStore;
  const isPriceBelow = useIsTextLarge() || hasLongAmount(item);
  const { store } = item;
  const prices = (
    <View style={isPriceBelow ? styles.priceLine : styles.priceColumn}>
      <ItemPrice item={item} variant={item.priceKind === 'on_request' ? 'caption' : 'subtitle'} color="text" />
      {unitPrice && (
        <Text variant="caption" color={priceBadge ? 'success' : 'textSecondary'}>
          {unitPrice}
        </Text>
      )}
    </View>
  );

  function openItem(): void {
    onOpen?.();
    navigation.navigate('ItemDetail', { itemId: item.id });
  }

  return (
    <PressableScale onPress={openItem} style={[styles.row, style]}>
      <ListingPhoto url={(isTitledByStore ? store : item).thumbnailUrl} category={store.category} size={48} />
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Text variant="subtitle" numberOfLines={2} style={styles.title}>
            {isTitledByStore ? store.name : item.title}
          </Text>
          {item.isPromoted && <PromotedBadge />}
          {priceBadge}
        </View>
        <MetaRow>
          {!isTitledByStore && store.name}
          {formatStoreDistance(item.distanceKm, store.serviceRadiusKm)}
          {store.openStatus && <OpenStatusLabel openStatus={store.openStatus} isCompact={isStatusCompact} />}
        </MetaRow>
        {isPriceBelow && prices}
      </View>
      {!isPriceBelow && prices}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 72, paddingVertical: spacing.sm },
  summary: { flex: 1, marginStart: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  priceColumn: { alignItems: 'flex-end', maxWidth: '36%' },
});
