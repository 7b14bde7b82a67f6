import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Logo } from '../../../ui/Logo';
import { Sheet } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

export type AuthRouteName = 'SignIn' | 'SignUp';

interface SignInPrompt {
  /** Tells the visitor what signing in makes possible. */
  reason: string;
  onAccept: (routeName: AuthRouteName) => void;
}

export const SignInPromptContext = createContext<((prompt: SignInPrompt) => void) | null>(null);

export function SignInPromptProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const [prompt, setPrompt] = useState<SignInPrompt>();

  function acceptPrompt(routeName: AuthRouteName): void {
    setPrompt(undefined);
    prompt?.onAccept(routeName);
  }

  return (
    <SignInPromptContext value={setPrompt}>
      {children}
      <Sheet isVisible={prompt !== undefined} onClose={() => setPrompt(undefined)}>
        <View style={styles.introduction}>
          {!isTextLarge && <Logo size={72} />}
          <Text role="heading" variant="headline" isCentered>
            {t('session.promptTitle')}
          </Text>
          <Text variant="bodyLarge" color="textSecondary" isCentered>
            {prompt?.reason}
          </Text>
        </View>
        <Button label={t('session.signIn')} onPress={() => acceptPrompt('SignIn')} />
        <Button label={t('session.signUp')} variant="tonal" onPress={() => acceptPrompt('SignUp')} />
      </Sheet>
    </SignInPromptContext>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
});
