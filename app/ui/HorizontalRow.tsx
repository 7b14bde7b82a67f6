import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useLanguage } from '../i18n/language';
import { PressRetentionContext } from './PressableScale';
import { spacing } from './theme';

/**
 * iOS measures the children of a right-to-left ScrollView as if it were not mirrored, so the slightest move would
 * cancel a press. Scrolling still cancels it.
 */
const PRESS_RETENTION_OFFSET = { left: 10_000, right: 10_000 };

/** The width of a card in the row, which grows with the text size until only the edge of the next card shows. */
export function useCardWidth(baseWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(baseWidth * Math.max(1, fontScale), width - 3 * spacing.lg);
}

interface HorizontalRowProps {
  gap?: number;
  children: ReactNode;
}

/** A short row that scrolls from edge to edge. A horizontal FlatList is unsuitable: it reads I18nManager.isRTL. */
export function HorizontalRow({ gap = spacing.md, children }: HorizontalRowProps): ReactElement {
  // The key resets the scroll offset, which is physical, when the layout direction changes.
  const language = useLanguage();

  return (
    <ScrollView
      key={language}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.content, { gap }]}
    >
      <PressRetentionContext value={PRESS_RETENTION_OFFSET}>{children}</PressRetentionContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
