import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/RowCard';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { StoreByline } from '../stores/StoreByline';
import { AvailabilityLabel } from './AvailabilityLabel';
import { OfferHeading } from './OfferHeading';
import { useOfferAction } from './useOfferAction';

/** Names the store only for a nearby offer; any other is listed on its store's own page. */
export function OfferRowCard({ offer }: { offer: Schemas['Offer'] | Schemas['NearbyOffer'] }): ReactElement {
  const navigation = useNavigation();
  const action = useOfferAction(offer);
  const isNarrowLayout = useIsNarrowLayout();

  const footer = (
    <View style={isNarrowLayout ? styles.stackedFooter : styles.footer}>
      <AvailabilityLabel offer={offer} />
      {action && <Button size="small" variant="tonal" {...action} style={styles.button} />}
    </View>
  );

  return (
    <RowCard
      photoUrl={offer.thumbnailUrl}
      placeholderIcon="tag-outline"
      footer={footer}
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
    >
      <OfferHeading offer={offer} />
      {'distanceKm' in offer && (
        <StoreByline
          storeName={offer.store.name}
          distanceKm={offer.distanceKm}
          serviceRadiusKm={offer.store.serviceRadiusKm}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  stackedFooter: { gap: spacing.sm },
  button: { minWidth: 84 },
});
