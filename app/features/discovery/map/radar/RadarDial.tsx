import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { PressableScale } from '../../../../ui/PressableScale';
import { Text } from '../../../../ui/Text';
import { applyOpacity, createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../../../ui/theme';
import type { SearchArea } from '../regions';
import { DialFace } from './DialFace';
import { computeDialOffset, type DialPoint, isClearOfLabel, RING_DISTANCE_RATIOS } from './dialLayout';
import { DialSweep } from './DialSweep';
import type { DialLayout } from './useDialLayout';

interface RadarDialProps {
  area: SearchArea;
  layout: DialLayout;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
}

/** Unlike `start` and `left`, a transform does not mirror in a right-to-left layout. */
function translateTo({ x, y }: DialPoint): ViewStyle {
  return { position: 'absolute', transform: [{ translateX: x }, { translateY: y }] };
}

export function RadarDial({ area, layout, selectedId, onSelect }: RadarDialProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { radius, blips } = layout;
  const uncoveredRingLabels = RING_DISTANCE_RATIOS.map(ratio => ({
    distanceKm: ratio * area.radius,
    y: computeDialOffset(ratio, radius),
  })).filter(({ y }) => blips.every(blip => isClearOfLabel(blip, y)));

  return (
    <View style={styles.centered}>
      <View aria-hidden style={[styles.centered, styles.decoration]}>
        <DialFace radius={radius} />
        <DialSweep />
        <View style={styles.originHalo}>
          <View style={styles.originDot} />
        </View>
        <View style={[styles.label, styles.northLabel, translateTo({ x: 0, y: -radius })]}>
          <Text variant="labelSmall" weight="semiBold" color="background" allowFontScaling={false}>
            {t('map.compass.north')}
          </Text>
        </View>
        {uncoveredRingLabels.map(({ distanceKm, y }) => (
          <View key={distanceKm} style={[styles.label, translateTo({ x: 0, y })]}>
            <Text variant="labelSmall" color="primary" allowFontScaling={false}>
              {t('common.kilometers', { value: distanceKm })}
            </Text>
          </View>
        ))}
      </View>
      {blips.map(blip => {
        const isSelected = blip.id === selectedId;
        return (
          <View key={blip.id} style={translateTo(blip)}>
            <PressableScale
              aria-label={blip.label}
              aria-selected={isSelected}
              onPress={() => onSelect(isSelected ? null : blip.id)}
              style={[styles.centered, styles.blip, isSelected && styles.selectedBlip]}
            >
              {blip.symbol}
            </PressableScale>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  decoration: { pointerEvents: 'none' },
  originHalo: {
    position: 'absolute',
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.location, 0.16),
  },
  originDot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.location,
  },
  label: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.6),
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  northLabel: { paddingVertical: 2, borderColor: colors.text, backgroundColor: colors.text },
  blip: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: radii.pill },
  selectedBlip: { backgroundColor: colors.text },
}));
