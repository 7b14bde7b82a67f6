import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../services/api/apiTypes';
import { Icon } from '../../../../ui/Icon';
import { IconTile } from '../../../../ui/IconTile';
import { applyOpacity, createThemedStyles, radii, shadows } from '../../../../ui/theme';
import { useCategoryAppearance } from '../../../common/categories/categories';
import { BLIP_SIZE } from './dialLayout';

const BADGE_OFFSET = BLIP_SIZE / 2 - 3;

export function StoreBlipSymbol({ store }: { store: Schemas['NearbyStore'] }): ReactElement {
  const styles = useStyles();
  const { icon, color } = useCategoryAppearance(store.category);
  const isApproximate = store.serviceRadiusKm !== null;
  const circleStyle = isApproximate
    ? [styles.approximateCircle, { borderColor: color, backgroundColor: applyOpacity(color, 0.14) }]
    : [styles.exactCircle, { backgroundColor: color }];

  return (
    <View style={[styles.circle, circleStyle]}>
      <Icon name={icon} size={17} color="onPrimary" style={isApproximate && { color }} />
      {store.isPromoted && (
        <View style={styles.promotedBadge}>
          <IconTile icon="lightning-bolt" tone="warning" size={18} isRound />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BLIP_SIZE,
    height: BLIP_SIZE,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  exactCircle: { borderColor: colors.surface, boxShadow: shadows.floating },
  approximateCircle: { borderStyle: 'dashed' },
  // A transform does not mirror, so the badge is at the top right in both languages, as on a map pin.
  promotedBadge: { position: 'absolute', transform: [{ translateX: BADGE_OFFSET }, { translateY: -BADGE_OFFSET }] },
}));
