import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { useRequireMember } from '../../common/session/useRequireMember';
import { OpenRequestNotice } from '../stores/OpenRequestNotice';
import { useOpenStoreRequests } from '../stores/useOpenStoreRequests';

/** Invites the real owner to request the store. On a store that has an owner, it is only a link. */
export function OwnershipCard({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const isNarrowLayout = useIsNarrowLayout();
  const openRequest = useOpenStoreRequests().find(request => request.storeId === store.id);
  const isCommunity = store.category === 'community';
  const question = t(isCommunity ? 'ownership.communityQuestion' : 'ownership.question');

  function openRequestForm(): void {
    requireMember(t('ownership.signInReason'), () => navigation.navigate('OwnershipRequest', { storeId: store.id }));
  }

  if (openRequest) {
    return <OpenRequestNotice request={openRequest} style={styles.notice} />;
  }
  if (store.ownerId !== null) {
    return (
      <Button
        label={question}
        icon="shield-check-outline"
        variant="text"
        size="small"
        onPress={openRequestForm}
        style={styles.link}
      />
    );
  }
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <Text role="heading" variant="subtitle">
          {question}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(isCommunity ? 'ownership.communityInvitation' : 'ownership.invitation')}
        </Text>
        <Button
          label={t(isCommunity ? 'ownership.communityRequest' : 'ownership.request')}
          icon="shield-check-outline"
          variant="text"
          size="small"
          onPress={openRequestForm}
          style={styles.button}
        />
      </View>
      {!isNarrowLayout && <Illustration name={isCommunity ? 'map' : 'store'} size={104} starColor="surface" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: { marginHorizontal: spacing.lg },
  link: { alignSelf: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  content: { flex: 1, gap: 2 },
  button: {
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
