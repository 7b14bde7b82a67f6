import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { AuthoredText } from '../../../ui/AuthoredText';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';

interface OwnerReplyProps {
  reply: NonNullable<Schemas['Rating']['reply']>;
  storeThumbnailUrl: string | null;
}

export function OwnerReply({ reply, storeThumbnailUrl }: OwnerReplyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();

  return (
    <View accessible style={styles.reply}>
      <View style={styles.header}>
        <Photo url={storeThumbnailUrl} placeholderIcon="account-circle" style={styles.thumbnail} />
        <Text variant="label" style={styles.title}>
          {t('ratings.reply.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(reply.repliedAt)}
        </Text>
      </View>
      <AuthoredText>{reply.text}</AuthoredText>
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
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  thumbnail: { width: 24, height: 24, borderRadius: radii.pill },
  title: { flexGrow: 1 },
}));
