import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NoOriginState } from './NoOriginState';

/** A NoOriginState that fills a screen, and scrolls when it overflows. */
export function NoOriginView(): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <NoOriginState />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
