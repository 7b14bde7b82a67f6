import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '../../../ui/Logo';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

/** A narrower header needs the space of the name for the origin. */
const MIN_WINDOW_WIDTH_FOR_NAME = 330;

/** The logo and the app's name. It pushes the other children of a ScreenHeader to the end. */
export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNameVisible = width / fontScale >= MIN_WINDOW_WIDTH_FOR_NAME;

  return (
    <View style={styles.wordmark}>
      <Logo size={38} />
      {isNameVisible && (
        <Text variant="headline" maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: spacing.xs },
});
