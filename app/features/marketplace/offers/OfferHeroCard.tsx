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

export function OfferHeroCard({ offer }: { offer: Schemas['NearbyOffer'] }): ReactElement {
  const navigation = useNavigation();
  const action = useOfferAction(offer);

  return (
    <Card onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}>
      <OfferCover offer={offer} />
      <View style={styles.body}>
        <CardSummary style={styles.summary}>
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
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  summary: { flexGrow: 1, flexBasis: '60%' },
  button: { minWidth: 84 },
});
