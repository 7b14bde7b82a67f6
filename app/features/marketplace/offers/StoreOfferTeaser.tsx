import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { MetaRow } from '../../../ui/MetaRow';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { OfferConditionsPreview } from './OfferConditions';
import { useOfferAction } from './useOfferAction';
import { useOfferText } from './useOfferText';
import { useStoreOffers } from './useStoreOffers';

function OfferTeaser({ offer }: { offer: Schemas['Offer'] }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDiscount, describeAvailability } = useOfferText();
  const isTextLarge = useIsTextLarge();
  const action = useOfferAction(offer);

  return (
    <View style={styles.teaser}>
      <PressableScale
        onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
        style={[styles.link, !action && styles.fullWidthLink]}
      >
        <Icon name="ticket-percent" size={26} color="primary" />
        <View style={styles.summary}>
          <Text variant="label" numberOfLines={2}>
            {offer.title}
          </Text>
          <MetaRow>
            <Text variant="caption" weight="semiBold" color="primary">
              {formatDiscount(offer)}
            </Text>
            {describeAvailability(offer).label}
          </MetaRow>
          <OfferConditionsPreview offer={offer} />
        </View>
        {isTextLarge && <Icon name="chevron-right" size={26} color="primary" />}
      </PressableScale>
      {action && !isTextLarge && (
        <Button
          label={action.label}
          size="small"
          variant="text"
          isLoading={action.isLoading}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}

/** Shows the newest active offer of the store, or with `itemId` of that item. Renders nothing if there is none. */
export function StoreOfferTeaser({ storeId, itemId }: { storeId: string; itemId?: string }): ReactElement | null {
  const offer = useStoreOffers(storeId).data?.find(candidate => itemId === undefined || candidate.itemId === itemId);

  return offer ? <OfferTeaser offer={offer} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  teaser: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm,
  },
  fullWidthLink: { paddingEnd: spacing.md },
  summary: { flex: 1 },
}));
