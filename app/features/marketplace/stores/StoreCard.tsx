import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card, CardSummary } from '../../../ui/Card';
import { useCardWidth } from '../../../ui/HorizontalRow';
import { MetaRow } from '../../../ui/MetaRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
import { AttributeBadge, HalalBadge } from './FactBadges';
import { FavoriteButton } from './FavoriteButton';
import { PromotedBadge } from './PromotedBadge';
import { RatingLabel } from './RatingLabel';
import { describeStoreKind } from './storeKind';
import { useFormatStoreDistance } from './useFormatStoreDistance';

const BASE_CARD_WIDTH = 200;

/** A store in a HorizontalRow. It shows one fact, since more would cover the photo. */
export function StoreCard({ store }: { store: Schemas['NearbyStore'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = useCardWidth(BASE_CARD_WIDTH);
  const formatStoreDistance = useFormatStoreDistance();
  const [firstAttribute] = store.attributes;

  return (
    <Card onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })} style={{ width }}>
      <ListingPhoto url={store.thumbnailUrl} category={store.category} size={108} style={styles.photo}>
        {store.isPromoted && <PromotedBadge style={styles.promotedBadge} />}
        <View style={styles.factBadge}>
          <HalalBadge store={store} isCompact />
          {!store.halal && firstAttribute && <AttributeBadge attribute={firstAttribute} isCompact />}
        </View>
        <FavoriteButton store={store} variant="floating" size={30} style={styles.favoriteButton} />
      </ListingPhoto>
      <CardSummary style={styles.summary}>
        <Text variant="subtitle" numberOfLines={1}>
          {store.name}
        </Text>
        <MetaRow>{describeStoreKind(t, store)}</MetaRow>
        <MetaRow>
          <RatingLabel listing={store} />
          {formatStoreDistance(store.distanceKm, store.serviceRadiusKm)}
        </MetaRow>
      </CardSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: 0 },
  promotedBadge: { position: 'absolute', start: spacing.sm, top: spacing.sm },
  factBadge: { position: 'absolute', start: spacing.sm, bottom: spacing.sm },
  favoriteButton: { position: 'absolute', end: spacing.sm, top: spacing.sm },
  summary: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 10 },
});
