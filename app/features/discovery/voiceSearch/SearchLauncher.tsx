import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapMode } from '../../../navigation/routes';
import { createFloatingSurface } from '../../../ui/floatingSurface';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { MicrophoneButton } from './MicrophoneButton';

interface SearchLauncherProps {
  placeholder: string;
  /** Set on the Map tab, where the bar floats. */
  mapMode?: MapMode;
}

/** Looks like a search field, and opens the Search screen with its keyboard or its microphone. */
export function SearchLauncher({ placeholder, mapMode }: SearchLauncherProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnMap = mapMode !== undefined;

  return (
    <View style={[styles.bar, isOnMap && styles.floatingBar]}>
      <PressableScale
        aria-label={placeholder}
        onPress={() => navigation.navigate('Search', { startsWith: 'keyboard', mapMode })}
        style={styles.field}
      >
        <Icon name="magnify" size={24} />
        <Text color="textSecondary" numberOfLines={1} style={styles.placeholder}>
          {placeholder}
        </Text>
      </PressableScale>
      <MicrophoneButton
        isTinted={isOnMap}
        onActivate={() => navigation.navigate('Search', { startsWith: 'voice', mapMode })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    // The microphone's tooltip overflows onto the content below.
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: 6,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  floatingBar: createFloatingSurface(colors),
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
  },
  placeholder: { flex: 1 },
}));
