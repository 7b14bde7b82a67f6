import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { spacing } from './theme';

interface ListRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** Replaces the arrow of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({ icon, label, value, trailing, isDestructive, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} size={22} color={isDestructive ? 'error' : 'textSecondary'} />
      <View style={styles.texts}>
        <Text weight="medium" color={isDestructive ? 'error' : 'text'} style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <Text color="textSecondary" numberOfLines={1} style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      {onPress && trailing === undefined ? <Icon name="chevron-right" color="textSecondary" /> : trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 48, paddingVertical: spacing.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  text: { flexShrink: 1 },
});
