import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Text } from '../../../ui/Text';
import { AvailabilityLabel } from '../../marketplace/offers/AvailabilityLabel';
import { OfferHeading } from '../../marketplace/offers/OfferHeading';
import { MenuRowCard } from '../itemManagement/MenuRowCard';
import { OfferMenu } from './OfferMenu';

export function OwnOfferCard({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { claimCount, maxClaims } = offer;

  const footer = (
    <>
      <AvailabilityLabel offer={offer} />
      <Text variant="caption" weight="medium">
        {maxClaims === null
          ? t('offerManagement.claimCount', { claimCount })
          : t('offerManagement.claimCountOfLimit', { claimCount, maxClaims })}
      </Text>
    </>
  );

  return (
    <MenuRowCard
      photoUrl={offer.thumbnailUrl}
      placeholderIcon="tag-outline"
      menu={<OfferMenu offer={offer} />}
      footer={footer}
      onPress={() => navigation.navigate('OfferForm', { storeId: offer.storeId, offerId: offer.id })}
    >
      <OfferHeading offer={offer} />
    </MenuRowCard>
  );
}
