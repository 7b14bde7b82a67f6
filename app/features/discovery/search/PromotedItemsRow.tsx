import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { HorizontalRow, useCardWidth } from '../../../ui/HorizontalRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';
import { PromotedItemCard } from './PromotedItemCard';

const BASE_CARD_WIDTH = 272;

interface PromotedItemsRowProps {
  items: Schemas['PromotedItem'][];
  /** The search that found `items`. */
  searchQuery: StoreSearchQuery;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing without an item. */
export function PromotedItemsRow({ items, searchQuery, style }: PromotedItemsRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardWidth = useCardWidth(BASE_CARD_WIDTH);

  if (items.length === 0) {
    return null;
  }
  return (
    <View style={[styles.section, style]}>
      <SectionHeader
        title={t('promotions.promotedItems')}
        onSeeAll={() => navigation.navigate('PromotedItems', { searchQuery })}
      />
      <HorizontalRow>
        {items.map(item => (
          <PromotedItemCard key={item.id} item={item} width={cardWidth} />
        ))}
      </HorizontalRow>
      <SourceCredit stores={items.map(item => ({ source: item.storeSource }))} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
