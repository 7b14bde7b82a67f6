import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { AuthoredText } from '../../../ui/AuthoredText';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { HiddenNotice } from '../moderation/HiddenNotice';
import type { RatedListing } from './ratedListing';

interface OwnerReplyProps {
  rating: Schemas['Rating'];
  store: RatedListing['store'];
}

export function OwnerReply({ rating: { id, reply }, store }: OwnerReplyProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  if (!reply) {
    return null;
  }

  return (
    <View style={styles.reply}>
      <View style={styles.topRow}>
        <View accessible style={styles.header}>
          <Photo url={store.thumbnailUrl} placeholderIcon="account-circle" style={styles.thumbnail} />
          <View style={styles.texts}>
            <Text variant="label" style={styles.title}>
              {t('ratings.reply.title')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatRelativeTime(reply.repliedAt)}
            </Text>
          </View>
        </View>
        {!store.allowedActions.includes('reply') && (
          <IconButton
            icon="flag-outline"
            label={t('moderation.reportTitles.reply')}
            variant="plain"
            color="textSecondary"
            onPress={() => navigation.navigate('Report', { targetType: 'reply', targetId: id })}
            style={styles.reportButton}
          />
        )}
      </View>
      <AuthoredText>{reply.text}</AuthoredText>
      {reply.status === 'pending' && <Notice icon="clock-outline" message={t('ratings.reply.pendingNotice')} />}
      <HiddenNotice
        subjectType="reply"
        subject={{ id, hiddenReason: reply.hiddenReason }}
        title={reply.text}
        store={store}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  reply: {
    gap: spacing.xs,
    marginStart: spacing.xxl,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  topRow: { flexDirection: 'row', alignItems: 'center' },
  reportButton: { marginVertical: -spacing.md, marginEnd: -spacing.md },
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  thumbnail: { width: 24, height: 24, borderRadius: radii.pill },
  title: { flexGrow: 1, flexShrink: 1 },
}));
