import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useApiQuery } from '../../../services/api/queries';
import { LinkCard } from '../../../ui/LinkCard';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useCurrentUser } from '../../common/session/useCurrentUser';

/** Renders nothing for a member without a pending invitation. */
export function ReceivedInvitations({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The request waits for the verification, so that an invitation appears as soon as the address is verified.
  const invitations = useApiQuery('/me/staff-invitations', useCurrentUser()?.emailVerified ? {} : null).data?.data;
  if (!invitations?.length) {
    return null;
  }

  return (
    <View style={[styles.list, style]}>
      {invitations.map(({ id, role, store }) => (
        <LinkCard
          key={id}
          photoUrl={store.thumbnailUrl}
          placeholderIcon="storefront-outline"
          onPress={() => navigation.navigate('StaffInvitation', { invitationId: id })}
        >
          <Text variant="label" color="primary">
            {t(`staff.invitedAs.${role}`)}
          </Text>
          <Text color="textSecondary" numberOfLines={1}>
            {store.name}
          </Text>
        </LinkCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
