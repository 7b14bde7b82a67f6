import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { StackRoutes } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { IconButton } from '../../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/ActionSheet';
import type { Confirmation } from '../../../ui/sheets/ConfirmationPrompt';
import { spacing } from '../../../ui/theme';
import { showErrorToast, showToast } from '../../../ui/toast';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useSignInAndResume } from '../../common/session/useSignInAndResume';

/** Offers to report another member's review, and to report or block its author. */
export function ReviewMenuButton({ rating }: { rating: Schemas['Rating'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('block');
  const isSignedIn = useCurrentUser() !== null;
  const signInAndResume = useSignInAndResume();
  const [isOpen, setIsOpen] = useState(false);
  const name = isolateText(rating.authorName);

  async function blockAuthor(): Promise<void> {
    await api.post('/me/blocks', { body: { ratingId: rating.id } });
    invalidateQueries();
    showToast(t('moderation.blocked', { name }));
  }

  function createReportAction(icon: SheetAction['icon'], target: StackRoutes['Report']): SheetAction {
    return {
      icon,
      label: t(`moderation.reportTitles.${target.targetType}`),
      onPress: () => navigation.navigate('Report', target),
    };
  }

  const blockConfirmation: Confirmation = {
    title: t('moderation.blockTitle', { name }),
    message: t('moderation.blockMessage'),
    confirmLabel: t('moderation.block'),
    isDestructive: true,
    onConfirm: blockAuthor,
  };
  // useRequireMember would open a second sheet, which iOS cannot present while this one closes.
  const signInConfirmation: Confirmation = {
    title: blockConfirmation.title,
    message: t('moderation.blockReason'),
    confirmLabel: t('session.signIn'),
    onConfirm: () => signInAndResume('SignIn', () => blockAuthor().catch(showErrorToast)),
  };
  const actions: SheetAction[] = [
    createReportAction('flag-outline', { targetType: 'rating', targetId: rating.id }),
    createReportAction('account-alert-outline', { targetType: 'member', targetId: rating.userId }),
    {
      icon: 'account-cancel-outline',
      label: t('moderation.blockAuthor'),
      confirmation: isSignedIn ? blockConfirmation : signInConfirmation,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('moderation.reviewActions', { name: rating.authorName })}
        variant="plain"
        color="textSecondary"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <ActionSheet
        isVisible={isOpen}
        title={t('moderation.reviewTitle', { name })}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The glyph is narrow, so the button's empty sides overlap the gaps around it.
  button: { marginHorizontal: -spacing.lg },
});
