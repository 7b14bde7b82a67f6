import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { shadows, spacing } from '../../../ui/theme';
import { useNoStoresContent } from '../../common/filters/useNoStoresContent';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { useSuggestStore } from '../../common/filters/useSuggestStore';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';

interface NoStoresCardProps {
  searchQuery: StoreSearchQuery;
  style?: StyleProp<ViewStyle>;
}

/** The empty state as a low card, which leaves a map or a dial visible. */
export function NoStoresCard({ searchQuery, style }: NoStoresCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const suggestStore = useSuggestStore();
  const { title, message, mainAction } = useNoStoresContent(searchQuery);

  return (
    <Card style={[styles.card, style]}>
      {!isNarrow && <Illustration name="map" size={84} />}
      <View aria-live="polite" style={styles.body}>
        <Text role="heading" variant="subtitle">
          {searchQuery.q ? t('search.noResultsHereTitle') : title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        <Button label={mainAction.label} size="small" onPress={mainAction.onPress} style={styles.button} />
        <Button
          label={t('suggestions.addStore')}
          variant="tonal"
          size="small"
          onPress={suggestStore}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  body: { flex: 1 },
  button: { marginTop: spacing.sm },
});
