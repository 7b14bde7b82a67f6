import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Card, CardSummary } from '../../../ui/Card';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { Logo } from '../../../ui/Logo';
import { PatternBackground } from '../../../ui/PatternBackground';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useRequireMember } from '../../common/session/useRequireMember';

export function VisitorInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const isTextLarge = useIsTextLarge();

  return (
    <>
      <Card style={styles.welcome}>
        <PatternBackground
          topColor="primaryContainer"
          bottomColor="surface"
          patternColor="surface"
          patternOpacity={0.9}
        />
        <View style={styles.introduction}>
          <Logo size={56} />
          <Text role="heading" variant="headline" isCentered>
            {t('account.visitorTitle')}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('account.visitorMessage')}
          </Text>
        </View>
        <Button label={t('session.signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Button label={t('session.signUp')} variant="tonal" onPress={() => navigation.navigate('SignUp')} />
      </Card>
      <Card onPress={() => requireMember(t('account.listStoreReason'), () => navigation.navigate('MyStores'))}>
        <CardSummary style={styles.listStore}>
          {!isTextLarge && <Illustration name="store" size={64} />}
          <View style={styles.listStoreText}>
            <Text variant="subtitle">{t('account.listStoreTitle')}</Text>
            <Text color="textSecondary">{t('account.listStoreMessage')}</Text>
          </View>
          <Icon name="chevron-right" color="textSecondary" />
        </CardSummary>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.sm, padding: spacing.lg },
  introduction: { alignItems: 'center', gap: spacing.xs, marginVertical: spacing.sm },
  listStore: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingEnd: spacing.lg,
  },
  listStoreText: { flex: 1 },
});
