import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, shadows, spacing } from '../../../ui/theme';
import { useOfferText } from './useOfferText';

/** An offer's large photo, with its discount and availability on top. */
export function OfferCover({ offer, style }: { offer: Schemas['Offer']; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const { formatDiscount, describeAvailability } = useOfferText();
  const { label, icon } = describeAvailability(offer);

  return (
    <Photo url={offer.coverUrl} placeholderIcon="tag-outline" style={[styles.photo, style]}>
      <View accessible style={styles.overlay}>
        <View
          style={[
            styles.discount,
            offer.discountType === 'free' && styles.freeDiscount,
            offer.state === 'ended' && styles.endedDiscount,
          ]}
        >
          <Text variant="subtitle" color="onPrimary">
            {formatDiscount(offer)}
          </Text>
        </View>
        <Badge label={label} icon={icon} tone="surface" />
      </View>
    </Photo>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: { width: '100%', aspectRatio: 1.58 },
  overlay: {
    position: 'absolute',
    top: spacing.md,
    start: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  discount: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  freeDiscount: { backgroundColor: colors.success },
  endedDiscount: { backgroundColor: colors.textSecondary },
}));
