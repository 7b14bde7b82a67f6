import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { AuthoredText } from '../../../ui/AuthoredText';
import { BodyText } from '../../../ui/BodyText';
import { MetaRow } from '../../../ui/MetaRow';
import { ShareButton } from '../../../ui/ShareButton';
import { spacing } from '../../../ui/theme';
import { GalleryQueryView } from '../../common/gallery/GalleryQueryView';
import { GalleryScreen } from '../../common/gallery/GalleryScreen';
import { NewsKindBadge } from './NewsKindBadge';
import { SponsorLabel } from './SponsorLabel';
import { VideoEmbed } from './VideoEmbed';

function NewsPost({ post }: { post: Schemas['NewsPost'] }): ReactElement {
  const { formatDate } = useFormatters();

  const heading = (
    <View style={styles.heading}>
      {post.videoId !== null && <VideoEmbed videoId={post.videoId} posterUrl={post.imageUrl} />}
      <MetaRow>
        <NewsKindBadge kind={post.kind} />
        {formatDate(post.publishedAt)}
      </MetaRow>
      <AuthoredText role="heading" variant="headline">
        {post.title}
      </AuthoredText>
      <SponsorLabel advertiser={post.advertiser} />
    </View>
  );

  return (
    <GalleryScreen
      photoUrls={post.kind === 'article' && post.imageUrl ? [post.imageUrl] : []}
      title={post.title}
      heading={heading}
      renderActions={variant => <ShareButton title={post.title} path={`news/${post.id}`} variant={variant} />}
    >
      {post.body !== null && <BodyText text={post.body} />}
    </GalleryScreen>
  );
}

export function NewsPostScreen({ route }: StackScreenProps<'NewsPost'>): ReactElement {
  const postQuery = useApiQuery('/news/{id}', { path: { id: route.params.postId } });

  return <GalleryQueryView query={postQuery}>{post => <NewsPost key={post.id} post={post} />}</GalleryQueryView>;
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingTop: spacing.xs },
});
