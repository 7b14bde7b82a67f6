import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthoredText } from './AuthoredText';
import { spacing } from './theme';

const PARAGRAPH_SEPARATOR_PATTERN = /\n\s*\n/;

/** The paragraphs of a guide or an article. */
export function BodyText({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.paragraphs}>
      {text.split(PARAGRAPH_SEPARATOR_PATTERN).map((paragraph, paragraphIndex) => (
        <AuthoredText key={paragraphIndex} variant="bodyLarge" selectable>
          {paragraph}
        </AuthoredText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
