import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useApiQuery } from '../../../services/api/queries';
import { HorizontalRow, useCardWidth } from '../../../ui/HorizontalRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';
import { PromotedItemCard } from './PromotedItemCard';

const MAX_ITEM_COUNT = 10;
const MAX_ITEM_COUNT_PER_STORE = 2;
const BASE_CARD_WIDTH = 272;

interface PromotedItemsSectionProps {
  searchQuery: StoreSearchQuery | null;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing until a promoted item matches `searchQuery`. */
export function PromotedItemsSection({ searchQuery, style }: PromotedItemsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardWidth = useCardWidth(BASE_CARD_WIDTH);
  const input = searchQuery && {
    query: { ...searchQuery, limit: MAX_ITEM_COUNT, perStoreLimit: MAX_ITEM_COUNT_PER_STORE },
  };
  const items = useApiQuery('/promotions/items', input, { keepsPreviousData: true }).data?.data ?? [];

  if (!searchQuery || items.length === 0) {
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
