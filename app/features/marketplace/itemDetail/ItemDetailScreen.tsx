import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { Button } from '../../../ui/Button';
import type { IconButtonVariant } from '../../../ui/IconButton';
import { ShareButton } from '../../../ui/ShareButton';
import { spacing } from '../../../ui/theme';
import { GalleryQueryView } from '../../common/gallery/GalleryQueryView';
import { GalleryScreen } from '../../common/gallery/GalleryScreen';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { ReportLink } from '../moderation/ReportLink';
import { StoreOfferTeaser } from '../offers/StoreOfferTeaser';
import type { RatedListing } from '../ratings/ratedListing';
import { RatingPrompt } from '../ratings/RatingPrompt';
import { useRatingSummary } from '../ratings/ratingQueries';
import { ReviewsSection } from '../ratings/ReviewsSection';
import { ContactBar } from '../stores/ContactBar';
import { ListingDescription } from '../stores/ListingDescription';
import { ItemPriceCard } from './ItemPriceCard';
import { ItemStoreCard } from './ItemStoreCard';
import { SameProductSection } from './SameProductSection';

function ItemDetail({ item }: { item: Schemas['ItemDetail'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = item.store.allowedActions.includes('manageItems');
  const listing: RatedListing = {
    target: { targetType: 'item', targetId: item.id },
    name: item.title,
    store: item.store,
  };
  const summary = useRatingSummary(listing.target).data;
  const hasReviews = (summary ?? item).ratingCount > 0 || Boolean(summary?.ownRating);
  const hasContact = item.store.whatsapp !== null || item.store.phone !== null;

  const editButton = (
    <Button
      label={t('items.edit')}
      icon="pencil-outline"
      onPress={() => navigation.navigate('ItemForm', { storeId: item.storeId, itemId: item.id })}
    />
  );

  function renderShareButton(variant: IconButtonVariant): ReactElement {
    return <ShareButton title={item.title} path={`items/${item.id}`} variant={variant} />;
  }

  return (
    <GalleryScreen
      photoUrls={item.photos}
      title={item.title}
      category={item.store.category ?? 'other'}
      heading={<ItemPriceCard item={item} />}
      isHeadingCard
      renderActions={item.store.status === 'published' && !item.hiddenReason ? renderShareButton : undefined}
      footer={canEdit ? editButton : hasContact && <ContactBar store={item.store} itemTitle={item.title} />}
    >
      <View style={styles.details}>
        <HiddenNotice subjectType="item" subject={item} title={item.title} store={item.store} />
        <ListingDescription description={item.description} />
        <StoreOfferTeaser storeId={item.storeId} itemId={item.id} />
        <ItemStoreCard store={item.store} />
        <SameProductSection item={item} />
        {item.store.allowedActions.includes('rate') && <RatingPrompt listing={listing} />}
        {!canEdit && <ReportLink {...listing.target} />}
      </View>
      {hasReviews && <ReviewsSection listing={listing} />}
    </GalleryScreen>
  );
}

export function ItemDetailScreen({ route }: StackScreenProps<'ItemDetail'>): ReactElement {
  const itemQuery = useApiQuery('/items/{id}', { path: { id: route.params.itemId } });

  return <GalleryQueryView query={itemQuery}>{item => <ItemDetail key={item.id} item={item} />}</GalleryQueryView>;
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
