import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { AuthoredText } from '../../../ui/AuthoredText';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { useIsTextLarge } from '../../../ui/fontScale';
import { MetaRow } from '../../../ui/MetaRow';
import { Stars } from '../../../ui/Stars';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

interface ReviewProps {
  rating: Schemas['Rating'];
  menuButton?: ReactNode;
  children?: ReactNode;
}

/** A rating's author, date, stars and text, with `children` below. */
export function Review({ rating, menuButton, children }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { formatRelativeTime } = useFormatters();

  return (
    <View style={styles.review}>
      <View style={styles.row}>
        <View accessible style={[styles.row, styles.flexible]}>
          <Avatar name={rating.authorName} />
          <View style={styles.flexible}>
            <Text variant="label" numberOfLines={2}>
              {rating.authorName}
            </Text>
            <MetaRow>
              {formatRelativeTime(rating.createdAt)}
              {rating.editedAt && t('ratings.edited')}
            </MetaRow>
            {isTextLarge && <Stars value={rating.stars} />}
          </View>
          {!isTextLarge && <Stars value={rating.stars} />}
        </View>
        {menuButton}
      </View>
      {rating.hasRedeemedClaim && (
        <Badge
          label={t('ratings.redeemedClaim')}
          icon="ticket-confirmation-outline"
          tone="success"
          style={styles.badge}
        />
      )}
      {rating.text !== '' && <AuthoredText>{rating.text}</AuthoredText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
});
