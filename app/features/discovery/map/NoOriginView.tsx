import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NoOriginState } from '../../common/location/NoOriginState';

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
