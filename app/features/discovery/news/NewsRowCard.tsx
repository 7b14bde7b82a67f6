import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { IconTile } from '../../../ui/IconTile';
import { RowCard } from '../../../ui/RowCard';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { NewsKindBadge } from './NewsKindBadge';
import { SponsorLabel } from './SponsorLabel';
import { useIsTextLarge } from '../../../ui/fontScale';

export function NewsRowCard({ post }: { post: Schemas['NewsPostSummary'] }): ReactElement {
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const isVideo = post.kind === 'video';
  const playSymbol = (
    <View style={styles.playSymbol}>
      <IconTile icon="play" size={30} isRound />
    </View>
  );

  return (
    <RowCard
      photoUrl={post.thumbnailUrl}
      placeholderIcon={isVideo ? 'movie-open-outline' : 'newspaper-variant-outline'}
      photoOverlay={isVideo && playSymbol}
      onPress={() => navigation.navigate('NewsPost', { postId: post.id })}
    >
      <NewsKindBadge kind={post.kind} />
      <Text variant="subtitle" numberOfLines={isTextLarge ? 5 : 3}>
        {post.title}
      </Text>
      <SponsorLabel advertiser={post.advertiser} />
      <Text variant="caption" color="textSecondary">
        {formatRelativeTime(post.publishedAt)}
      </Text>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  playSymbol: { position: 'absolute', start: spacing.sm, top: spacing.sm },
});
