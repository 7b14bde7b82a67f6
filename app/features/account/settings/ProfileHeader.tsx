import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { useIsTextLarge } from '../../../ui/fontScale';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { User } from '../../common/session/sessionSlices';
import { UnverifiedEmailNotice } from '../../common/session/UnverifiedEmailNotice';
import { NameForm } from './NameForm';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <View style={styles.header}>
        {!isTextLarge && <Avatar name={user.displayName} size={64} />}
        <View style={styles.identity}>
          <View style={styles.nameRow}>
            <Text role="heading" variant="headline" numberOfLines={2} style={styles.name}>
              {user.displayName}
            </Text>
            {user.emailVerified && <Badge tone="success" icon="check-decagram" label={t('account.verifiedBadge')} />}
          </View>
          <Text color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </View>
        <IconButton icon="pencil-outline" label={t('account.editName')} onPress={() => setIsEditing(true)} />
      </View>
      <UnverifiedEmailNotice message={t('account.verifyPrompt')} />
      <Sheet isVisible={isEditing} title={t('account.editName')} onClose={() => setIsEditing(false)}>
        <NameForm displayName={user.displayName} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
