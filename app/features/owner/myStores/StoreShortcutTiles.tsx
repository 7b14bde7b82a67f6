import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile } from '../../../ui/IconTile';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useStoreShortcuts } from './useStoreShortcuts';

const MIN_TILE_WIDTH = 54;

export function StoreShortcutTiles({ storeId }: { storeId: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const shortcuts = useStoreShortcuts(storeId);

  return (
    <View style={styles.tiles}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <PressableScale
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <IconTile icon={icon} />
          <Text variant="caption" weight="semiBold" isCentered>
            {label}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
});
