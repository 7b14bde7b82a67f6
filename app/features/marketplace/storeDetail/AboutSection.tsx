import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { EmptyState } from '../../../ui/states/EmptyState';
import { spacing } from '../../../ui/theme';
import { ItemCard } from '../items/ItemCard';
import { BlockStoreLink } from '../moderation/BlockStoreLink';
import { ReportLink } from '../moderation/ReportLink';
import { StoreOfferTeaser } from '../offers/StoreOfferTeaser';
import { ListingDescription } from '../stores/ListingDescription';
import { FeaturesSection } from './FeaturesSection';
import { ListingFooter } from './ListingFooter';
import { OwnershipCard } from './OwnershipCard';
import { SpecialHours } from './SpecialHours';
import { StoreInfoCard } from './StoreInfoCard';
import { StoreLinks } from './StoreLinks';
import { useStoreItems } from './useStoreItems';

const PREVIEW_ITEM_COUNT = 8;

interface AboutSectionProps {
  store: Schemas['Store'];
  onSeeAllItems: () => void;
}

export function AboutSection({ store, onSeeAllItems }: AboutSectionProps): ReactElement {
  const { t } = useTranslation();
  const canEdit = store.allowedActions.includes('edit');
  const previewItems = useStoreItems(store.id).data?.slice(0, PREVIEW_ITEM_COUNT) ?? [];
  // Only a draft can lack all of these, since publishing requires coordinates.
  const hasInfo = store.lat !== null || store.address !== '' || store.openStatus !== null || store.phone !== null;

  return (
    <View style={styles.section}>
      <View style={styles.details}>
        <ListingDescription description={store.description} />
        <StoreOfferTeaser storeId={store.id} />
        {hasInfo ? (
          <StoreInfoCard store={store} />
        ) : (
          <EmptyState
            illustration="store"
            title={t('storeDetail.noDetailsTitle')}
            message={t('storeDetail.noDetailsMessage')}
            isCompact
          />
        )}
        {store.upcomingSpecialHours.map(range => (
          <SpecialHours key={range.startDate} range={range} />
        ))}
        <FeaturesSection store={store} />
        <StoreLinks store={store} />
      </View>
      {previewItems.length > 0 && (
        <View style={styles.items}>
          <SectionHeader title={t('storeDetail.tabs.items')} onSeeAll={onSeeAllItems} />
          <HorizontalRow>
            {previewItems.map(item => (
              <ItemCard key={item.id} item={item} />
            ))}
          </HorizontalRow>
        </View>
      )}
      {store.allowedActions.includes('requestOwnership') && <OwnershipCard store={store} />}
      <ListingFooter store={store} />
      {!canEdit && (
        <View style={styles.moderationLinks}>
          <ReportLink targetType="store" targetId={store.id} />
          {store.allowedActions.includes('block') && <BlockStoreLink store={store} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  moderationLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg },
  items: { gap: spacing.xs },
});
