import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useApiQuery } from '../../../services/api/queries';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { useApproximateOrigin } from '../../common/location/useApproximateOrigin';
import { NewsRowCard } from './NewsRowCard';

const POST_COUNT = 2;

interface LatestNewsSectionProps {
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing until there is a published post. */
export function LatestNewsSection({ footer, style }: LatestNewsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useApproximateOrigin();
  const postsQuery = useApiQuery('/news', { query: { limit: POST_COUNT, ...origin } }, { keepsPreviousData: true });
  const posts = postsQuery.data?.data ?? [];

  if (posts.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      <SectionHeader
        title={t('news.latestTitle')}
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'Explore', params: { section: 'all' } })}
      />
      <View style={styles.posts}>
        {posts.map(post => (
          <NewsRowCard key={post.id} post={post} />
        ))}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  posts: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
