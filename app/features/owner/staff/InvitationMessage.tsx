import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../../ui/Screen';

/** The invitation screen while it shows a state in place of the invitation. */
export function InvitationMessage({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('staff.invitationTitle')}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
