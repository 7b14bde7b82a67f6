import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radii, tones, useTheme } from './theme';

const AVATAR_TONES = [tones.landmark, tones.success, tones.primary, tones.warning];

/** The first letter of `name`, in a colour that is constant for that name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? tones.primary;
  const [initial = ''] = name;

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Text variant={size > 48 ? 'headline' : 'subtitle'} color={foreground} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
