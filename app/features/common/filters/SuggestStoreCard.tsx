import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardSummary } from '../../../ui/Card';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useSuggestStore } from './useSuggestStore';

/** The invitation at the end of a list of stores. */
export function SuggestStoreCard(): ReactElement {
  const { t } = useTranslation();
  const suggestStore = useSuggestStore();
  const isTextLarge = useIsTextLarge();

  return (
    <Card onPress={suggestStore} style={styles.card}>
      {!isTextLarge && <IconTile icon="map-marker-plus-outline" size={48} />}
      <CardSummary style={styles.summary}>
        <Text variant="label">{t('suggestions.invitationTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('suggestions.invitationMessage')}
        </Text>
      </CardSummary>
      <Icon name="chevron-right" size={24} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, margin: spacing.lg, padding: spacing.md },
  summary: { flex: 1 },
});
