import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useMemberships } from '../staff/useMemberships';
import { MembershipCard } from './MembershipCard';

/** The stores at which the member is staff. It precedes their own stores, and then also renders those stores' heading. */
export function MembershipSection({ hasOwnStores }: { hasOwnStores: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const memberships = useMemberships().data?.data;
  if (!memberships?.length) {
    return null;
  }

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        {t('staff.workplaces')}
      </Text>
      {memberships.map(membership => (
        <MembershipCard key={membership.id} membership={membership} />
      ))}
      {hasOwnStores && (
        <Text role="heading" variant="label" color="textSecondary">
          {t('staff.ownStores')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
