import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { useOpenLegalPage } from './useOpenLegalPage';

const LEGAL_PAGE_NAMES = ['terms', 'privacy'] as const;

/** The terms that a new member accepts. */
export function LegalConsent(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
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
  );
}

const styles = StyleSheet.create({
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
