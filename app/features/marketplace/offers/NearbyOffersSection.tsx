import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Card, CardSummary } from '../../../ui/Card';
import { HorizontalRow, useCardWidth } from '../../../ui/HorizontalRow';
import { Photo } from '../../../ui/Photo';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { SourceCredit } from '../stores/SourceCredit';
import { StoreByline } from '../stores/StoreByline';
import { DiscountBadge } from './DiscountBadge';
import { useIsTextLarge } from '../../../ui/fontScale';

const BASE_CARD_WIDTH = 280;

/** Renders nothing unless there is an offer nearby. */
export function NearbyOffersSection({ offers }: { offers: Schemas['OfferPreview'][] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const width = useCardWidth(BASE_CARD_WIDTH);

  if (offers.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('offers.nearbyTitle')}
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'Offers' })}
      />
      <HorizontalRow>
        {offers.map(offer => (
          <Card
            key={offer.id}
            onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
            style={[styles.card, { width }]}
          >
            <Photo url={offer.thumbnailUrl} placeholderIcon="tag-outline" style={styles.photo} />
            <CardSummary style={styles.summary}>
              <DiscountBadge offer={offer} />
              <Text variant="label" numberOfLines={isTextLarge ? 2 : 1}>
                {offer.title}
              </Text>
              <StoreByline
                storeName={offer.store.name}
                distanceKm={offer.distanceKm}
                serviceRadiusKm={offer.store.serviceRadiusKm}
              />
            </CardSummary>
          </Card>
        ))}
      </HorizontalRow>
      <SourceCredit stores={offers.map(offer => offer.store)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  card: { flexGrow: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  photo: { width: 80, minHeight: 80, borderRadius: radii.control },
  summary: { flex: 1, justifyContent: 'center', gap: 2 },
});
