import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { spacing } from '../../../ui/theme';
import { ReviewMenuButton } from '../moderation/ReviewMenuButton';
import { DeleteRatingButton } from './DeleteRatingButton';
import { OwnerReply } from './OwnerReply';
import type { RatedListing } from './ratedListing';
import { Review } from './Review';

export function ReviewRow({ rating, listing }: { rating: Schemas['Rating']; listing: RatedListing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReply = listing.store.allowedActions.includes('reply');

  return (
    <Review rating={rating} menuButton={<ReviewMenuButton rating={rating} />}>
      <OwnerReply rating={rating} store={listing.store} />
      {canReply && (
        <View style={styles.replyActions}>
          <Button
            label={t(rating.reply ? 'ratings.reply.edit' : 'ratings.reply.add')}
            icon={rating.reply ? 'pencil-outline' : 'reply'}
            variant={rating.reply ? 'neutral' : 'tonal'}
            size="small"
            onPress={() => navigation.navigate('ReplyForm', { ratingId: rating.id })}
          />
          {rating.reply && rating.reply.status !== 'hidden' && (
            <DeleteRatingButton ratingId={rating.id} subject="reply" />
          )}
        </View>
      )}
      <Divider style={styles.divider} />
    </Review>
  );
}

const styles = StyleSheet.create({
  replyActions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  divider: { marginTop: spacing.xs, marginBottom: spacing.md },
});
