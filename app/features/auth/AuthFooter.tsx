import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../ui/theme';
import { useOpenLegalPage } from './useOpenLegalPage';

const LEGAL_PAGE_NAMES = ['terms', 'privacy'] as const;

/** The end of a screen that can create an account: `children`, then the terms that the new member accepts. */
export function AuthFooter({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <View style={styles.footer}>
      {children}
      <View style={styles.consent}>
        <Text variant="caption" color="textSecondary">
          {t('auth.consent')}
        </Text>
        <View style={styles.consent}>
          {LEGAL_PAGE_NAMES.map(pageName => (
            <PressableScale key={pageName} role="link" onPress={() => openLegalPage(pageName)} style={styles.link}>
              <Text variant="caption" weight="medium" style={styles.linkLabel}>
                {t(`auth.${pageName}`)}
              </Text>
            </PressableScale>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
  consent: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  linkLabel: { textDecorationLine: 'underline' },
});
