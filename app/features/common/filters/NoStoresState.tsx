import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useNoStoresContent } from './useNoStoresContent';
import type { StoreSearchQuery } from './useStoreSearchQuery';
import { useSuggestStore } from './useSuggestStore';

interface NoStoresStateProps {
  /** The search that found nothing. */
  searchQuery: StoreSearchQuery;
  /** Replaces the default title. */
  title?: string;
  /** Precedes the default message. */
  hint?: string;
  isCompact?: boolean;
  /** For a list that applies the radius and no other filter. */
  ignoresFilters?: boolean;
}

export function NoStoresState({
  searchQuery,
  title,
  hint,
  isCompact,
  ignoresFilters,
}: NoStoresStateProps): ReactElement {
  const { t } = useTranslation();
  const suggestStore = useSuggestStore();
  const content = useNoStoresContent(searchQuery, { ignoresFilters });
  const { message, note, mainAction, secondaryAction } = content;

  return (
    <EmptyState
      illustration="map"
      title={title ?? content.title}
      message={hint ? `${hint} ${message}` : message}
      isCompact={isCompact}
    >
      {note !== undefined && (
        <Text weight="medium" isCentered style={styles.note}>
          {note}
        </Text>
      )}
      <Button {...mainAction} />
      <Button
        label={t('suggestions.addStore')}
        icon="map-marker-plus-outline"
        variant="tonal"
        onPress={suggestStore}
        style={styles.addButton}
      />
      {secondaryAction && <Button label={secondaryAction.label} variant="text" onPress={secondaryAction.onPress} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -spacing.md, marginBottom: spacing.sm },
  addButton: { marginTop: spacing.xs },
});
