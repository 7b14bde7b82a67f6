import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { detectTextDirection } from './textDirection';

const PARAGRAPH_SEPARATOR_PATTERN = /\n\s*\n/;

/** The paragraphs of a guide or an article, aligned for their own script. */
export function BodyText({ text }: { text: string }): ReactElement {
  const { DirectionContainer } = useServices();

  return (
    <DirectionContainer direction={detectTextDirection(text)}>
      <View style={styles.paragraphs}>
        {text.split(PARAGRAPH_SEPARATOR_PATTERN).map((paragraph, paragraphIndex) => (
          <Text key={paragraphIndex} variant="bodyLarge" selectable>
            {paragraph}
          </Text>
        ))}
      </View>
    </DirectionContainer>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
