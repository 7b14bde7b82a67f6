import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useTheme } from './theme';

interface PageDotsProps {
  pageCount: number;
  activeIndex: number;
  color?: ColorName;
}

export function PageDots({ pageCount, activeIndex, color = 'primary' }: PageDotsProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <View
          key={pageIndex}
          style={[styles.dot, { backgroundColor: colors[color] }, pageIndex === activeIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: radii.pill, opacity: 0.3 },
  activeDot: { width: 22, opacity: 1 },
});
