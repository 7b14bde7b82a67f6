import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../../ui/Screen';
import { spacing } from '../../../ui/theme';
import { NotificationToggles } from '../../common/notifications/NotificationToggles';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { ReceivedInvitations } from '../../owner/staff/ReceivedInvitations';
import { RedeemShortcuts } from '../../owner/staff/RedeemShortcuts';
import { AboutSection } from './AboutSection';
import { AccessSection } from './AccessSection';
import { PreferencesSection } from './PreferencesSection';
import { PrivacySection } from './PrivacySection';
import { ProfileHeader } from './ProfileHeader';
import { ShortcutTiles } from './ShortcutTiles';
import { SuspensionNotice } from './SuspensionNotice';
import { VisitorInvitation } from './VisitorInvitation';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen isTabRoot>
      {/* The key returns the list to its top after a sign-in or a sign-out. */}
      <ScrollView
        key={user?.id}
        ref={scrollRef}
        // Taps in the name sheet pass through this view, which would otherwise use the first to close the keyboard.
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        {user ? <ProfileHeader user={user} /> : <VisitorInvitation />}
        {user?.suspensionReason && <SuspensionNotice user={user} reason={user.suspensionReason} />}
        <ReceivedInvitations />
        <RedeemShortcuts />
        {user && <ShortcutTiles />}
        <PreferencesSection />
        {user && <NotificationToggles title={t('notifications.title')} />}
        {user && <PrivacySection user={user} />}
        <AboutSection />
        {user && <AccessSection />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
