import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { ArtworkName } from '../../../ui/artwork';
import { BackButton } from '../../../ui/BackButton';
import { IconButton } from '../../../ui/IconButton';
import { Logo } from '../../../ui/Logo';
import { PatternBackground } from '../../../ui/PatternBackground';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';
import { LanguageChip } from '../../common/session/LanguageChip';

/** The space above the keyboard that keeps the submit button visible below the last field. */
const FOCUSED_FIELD_CLEARANCE = 140;

interface AuthLayoutProps {
  title: string;
  message: string;
  /** Replaces the logo. */
  artwork?: ArtworkName;
  /** A later step has a back button, where the first has a close button. */
  hasPreviousStep?: boolean;
  children: ReactNode;
}

export function AuthLayout({ title, message, artwork, hasPreviousStep, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShort = useIsShortWindow();

  return (
    <Screen>
      <View style={styles.backdrop}>
        <PatternBackground topColor="accent" bottomColor="background" patternColor="background" patternOpacity={0.7} />
      </View>
      <ScreenHeader style={styles.header}>
        {hasPreviousStep ? (
          <BackButton variant="floating" />
        ) : (
          <IconButton icon="close" label={t('common.close')} variant="floating" onPress={navigation.goBack} />
        )}
        <LanguageChip />
      </ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          {artwork ? (
            <Illustration name={artwork} size={isShort ? 72 : 128} starColor="surface" />
          ) : (
            <Logo size={isShort ? 48 : 72} />
          )}
          <Text role="heading" variant="headline" isCentered>
            {title}
          </Text>
          <Text color="textSecondary" isCentered style={styles.message}>
            {message}
          </Text>
        </View>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, height: 240, opacity: 0.28 },
  header: { justifyContent: 'space-between' },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  introduction: { alignItems: 'center', gap: spacing.xs },
  message: { alignSelf: 'stretch' },
});
