import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLanguage } from '../i18n/language';
import { spacing } from './theme';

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
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
