import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { Card, CardSummary } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { StoreByline } from '../stores/StoreByline';
import { OfferConditionsPreview } from './OfferConditions';
import { OfferCover } from './OfferCover';
import { useOfferAction } from './useOfferAction';
import { useIsTextLarge } from '../../../ui/fontScale';

export function OfferHeroCard({ offer }: { offer: Schemas['NearbyOffer'] }): ReactElement {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const action = useOfferAction(offer);

  return (
    <Card onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}>
      <OfferCover offer={offer} />
      <View style={[styles.body, !isTextLarge && styles.row]}>
        <CardSummary style={!isTextLarge && styles.summaryInRow}>
          <Text variant="subtitle" numberOfLines={2}>
            {offer.title}
          </Text>
          <OfferConditionsPreview offer={offer} />
          <StoreByline
            storeName={offer.store.name}
            distanceKm={offer.distanceKm}
            serviceRadiusKm={offer.store.serviceRadiusKm}
          />
        </CardSummary>
        {action && <Button size="small" {...action} style={styles.button} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summaryInRow: { flexGrow: 1, flexBasis: '60%' },
  button: { minWidth: 84 },
});
