import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { useLanguage } from '../../../i18n/language';
import { PIN_IMAGES } from '../../../services/device/map/mapAppearance';
import { createFloatingSurface } from '../../../ui/floatingSurface';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';

const LEGEND_ENTRIES = [
  { pinKind: 'store', labelKey: 'map.store' },
  { pinKind: 'storePromoted', labelKey: 'stores.promoted' },
  { pinKind: 'landmark', labelKey: 'landmarks.landmark' },
] as const;

export function MapLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Only the Arabic labels fit in one row beside the origin.
  const isStacked = useLanguage() !== 'ar';

  return (
    <View aria-hidden style={[styles.legend, isStacked && styles.stackedLegend]}>
      {LEGEND_ENTRIES.map(({ pinKind, labelKey }) => (
        <View key={pinKind} style={styles.entry}>
          <Image source={PIN_IMAGES[pinKind]} resizeMode="contain" style={styles.pin} />
          <Text variant="labelSmall">{t(labelKey)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.card,
    ...createFloatingSurface(colors),
  },
  stackedLegend: { flexDirection: 'column', borderRadius: radii.control },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  pin: { width: 20, height: 20 },
}));
