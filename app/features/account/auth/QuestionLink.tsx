import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { TextLink } from '../../../ui/TextLink';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';

interface QuestionLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

export function QuestionLink({ question, label, onPress }: QuestionLinkProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="textSecondary" isCentered>
        {question}
      </Text>
      <TextLink label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
});
