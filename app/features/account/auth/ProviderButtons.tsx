import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { AppleMark, GoogleMark } from './ProviderMarks';
import { useProviderSignIn } from './useProviderSignIn';

export function ProviderButtons(): ReactElement | null {
  const { t } = useTranslation();
  const { availableProviders, pendingProvider, signInWithProvider } = useProviderSignIn();

  if (availableProviders.length === 0) {
    return null;
  }

  return (
    <View style={styles.buttons}>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <Text variant="caption" color="textSecondary">
          {t('auth.or')}
        </Text>
        <Divider style={styles.line} />
      </View>
      {availableProviders.map(providerName => (
        <Button
          key={providerName}
          label={t(`auth.continueWith.${providerName}`)}
          variant={providerName === 'apple' ? 'contrast' : 'outline'}
          leading={providerName === 'apple' ? <AppleMark /> : <GoogleMark />}
          isLoading={providerName === pendingProvider}
          isDisabled={pendingProvider !== undefined && providerName !== pendingProvider}
          onPress={() => signInWithProvider(providerName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.xs },
  line: { flex: 1 },
});
