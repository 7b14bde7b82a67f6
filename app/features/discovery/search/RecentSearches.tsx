import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { PressableScale } from '../../../ui/PressableScale';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { TextLink } from '../../../ui/TextLink';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { clearRecentSearches, removeRecentSearch } from './recentSearchesSlice';

export function RecentSearches({ onSelect }: { onSelect: (searchText: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recentSearches = useAppSelector(state => state.recentSearches);

  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t('search.recentTitle')}
        trailing={<TextLink label={t('search.clearRecent')} onPress={() => dispatch(clearRecentSearches())} />}
      />
      {recentSearches.map(searchText => (
        <View key={searchText} style={styles.row}>
          <PressableScale onPress={() => onSelect(searchText)} style={styles.search}>
            <Icon name="history" color="textSecondary" />
            <Text variant="bodyLarge" numberOfLines={1} style={styles.searchText}>
              {searchText}
            </Text>
          </PressableScale>
          <IconButton
            icon="close"
            label={t('search.removeRecent', { searchText })}
            variant="plain"
            color="textSecondary"
            size={34}
            onPress={() => dispatch(removeRecentSearch(searchText))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  searchText: { flexShrink: 1 },
});
