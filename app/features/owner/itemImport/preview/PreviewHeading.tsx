import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '../../../../ui/SectionHeader';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';

export function PreviewHeading({ title, hint }: { title: string; hint?: string }): ReactElement {
  const hintText = hint !== undefined && (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  );
  return <SectionHeader title={title} trailing={hintText} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 0, paddingBottom: spacing.sm },
});
