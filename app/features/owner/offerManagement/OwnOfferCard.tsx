import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { RowCard } from '../../../ui/RowCard';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { AvailabilityLabel } from '../../marketplace/offers/AvailabilityLabel';
import { OfferHeading } from '../../marketplace/offers/OfferHeading';
import { OfferMenu } from './OfferMenu';

export function OwnOfferCard({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { claimCount, maxClaims } = offer;

  const footer = (
    <View style={styles.footer}>
      <AvailabilityLabel offer={offer} />
      <Text variant="caption" weight="medium">
        {maxClaims === null
          ? t('offerManagement.claimCount', { claimCount })
          : t('offerManagement.claimCountOfLimit', { claimCount, maxClaims })}
      </Text>
    </View>
  );

  return (
    <View>
      <RowCard
        photoUrl={offer.thumbnailUrl}
        placeholderIcon="tag-outline"
        footer={footer}
        onPress={() => navigation.navigate('OfferForm', { storeId: offer.storeId, offerId: offer.id })}
      >
        <OfferHeading offer={offer} />
      </RowCard>
      <View style={styles.menu}>
        <OfferMenu offer={offer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'center', gap: 2, minHeight: 36, marginTop: 'auto', marginEnd: MIN_TOUCH_TARGET },
  menu: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
});
