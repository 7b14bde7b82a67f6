import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Card, CardSummary } from '../../../ui/Card';
import { useCardWidth } from '../../../ui/HorizontalRow';
import { MetaRow } from '../../../ui/MetaRow';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { FavoriteButton } from './FavoriteButton';
import { PromotedBadge } from './PromotedBadge';
import { RatingLabel } from './RatingLabel';

const BASE_CARD_WIDTH = 200;

/** A store in a HorizontalRow. */
export function StoreCard({ store }: { store: Schemas['NearbyStore'] }): ReactElement {
  const navigation = useNavigation();
  const width = useCardWidth(BASE_CARD_WIDTH);
  const { formatDistance } = useFormatters();

  return (
    <Card onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })} style={{ width }}>
      <Photo url={store.thumbnailUrl} style={styles.photo}>
        {store.isPromoted && <PromotedBadge style={styles.promotedBadge} />}
        <FavoriteButton storeId={store.id} variant="floating" size={30} style={styles.favoriteButton} />
      </Photo>
      <CardSummary style={styles.summary}>
        <Text variant="subtitle" numberOfLines={1}>
          {store.name}
        </Text>
        <MetaRow>
          <RatingLabel listing={store} />
          {formatDistance(store.distanceKm)}
        </MetaRow>
      </CardSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 108 },
  promotedBadge: { position: 'absolute', start: spacing.sm, top: spacing.sm },
  favoriteButton: { position: 'absolute', end: spacing.sm, top: spacing.sm },
  summary: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 10 },
});
