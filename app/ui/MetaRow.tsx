import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles, radii } from './theme';

const DOT_SIZE = 3;
const DOT_MARGIN = 6;

interface MetaRowProps {
  /** Centres each line. It omits the dots, since the first of a centred line would not be clipped. */
  isCentered?: boolean;
  children: ReactNode;
}

/** Short facts separated by dots. A string child becomes a caption, and an absent child takes no dot. */
export function MetaRow({ isCentered, children }: MetaRowProps): ReactElement {
  const styles = useStyles();
  const entries = Children.toArray(children).filter(entry => entry !== '');

  return (
    <View style={[styles.row, isCentered && styles.centeredRow]}>
      {entries.map((entry, index) => (
        <View key={index} style={styles.entry}>
          {!isCentered && <View style={styles.dot} />}
          {typeof entry === 'string' ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {entry}
            </Text>
          ) : (
            entry
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The dot before the first entry of each line lies outside the row, which clips it.
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    columnGap: DOT_SIZE + 2 * DOT_MARGIN,
    overflow: 'hidden',
  },
  centeredRow: { justifyContent: 'center' },
  entry: { flexShrink: 1, justifyContent: 'center' },
  dot: {
    position: 'absolute',
    start: -(DOT_SIZE + DOT_MARGIN),
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
}));
