import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMode } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { createFloatingSurface } from '../../../ui/floatingSurface';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../../ui/theme';

const VIEW_ICONS = { map: 'map-outline', radar: 'radar', list: 'format-list-bulleted' } as const;

export interface MapModeProps {
  mode: MapMode;
  onModeChange: (mode: MapMode) => void;
}

/** Switches between the map and the Radar, and is labelled with the view that it opens. */
export function MapModeButton({ mode, onModeChange }: MapModeProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const nextMode = mode === 'map' ? 'radar' : 'map';
  const nextView = nextMode === 'map' && !MapView ? 'list' : nextMode;
  const label = t(`map.modes.${nextView}`);

  return (
    <PressableScale aria-label={label} onPress={() => onModeChange(nextMode)} style={styles.button}>
      <Icon name={VIEW_ICONS[nextView]} color="primary" />
      {!isTextLarge && <Text variant="label">{label}</Text>}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    ...createFloatingSurface(colors),
  },
}));
