import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon, type IconName } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { MetaRow } from '../../../ui/MetaRow';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { spacing, type Tone, useTheme } from '../../../ui/theme';

interface OriginOptionRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  details: string[];
  isSelected: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function OriginOptionRow({
  icon,
  tone,
  label,
  details,
  isSelected,
  isLoading,
  onPress,
}: OriginOptionRowProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();

  return (
    <PressableScale
      aria-selected={isSelected}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {!isTextLarge && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <Text variant="subtitle" color={isSelected ? 'primary' : 'text'}>
          {label}
        </Text>
        <MetaRow>{details}</MetaRow>
      </View>
      {isLoading && <ActivityIndicator color={colors.primary} />}
      {isSelected && !isLoading && <Icon name="check-circle" size={22} color="primary" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  body: { flex: 1 },
});
