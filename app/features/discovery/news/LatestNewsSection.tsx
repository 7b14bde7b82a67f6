import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { NewsRowCard } from './NewsRowCard';

interface LatestNewsSectionProps {
  posts: Schemas['NewsPostSummary'][];
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing without a post. */
export function LatestNewsSection({ posts, footer, style }: LatestNewsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
