import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles, radii } from './theme';

/** Short facts separated by dots. A string child becomes a caption, and an absent child takes no dot. */
export function MetaRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const entries = Children.toArray(children).filter(entry => entry !== '');

  return (
    <View style={styles.row}>
      {entries.map((entry, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {typeof entry === 'string' ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
              {entry}
            </Text>
          ) : (
            entry
          )}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  separator: { width: 3, height: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  caption: { flexShrink: 1 },
}));
