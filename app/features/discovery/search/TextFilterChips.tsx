import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Chip } from '../../../ui/Chip';
import { LimitedFontScale } from '../../../ui/fontScale';
import { spacing } from '../../../ui/theme';
import { useFilterToggles } from '../../common/filters/useFilterToggles';

interface TextFilterChipsProps {
  filters: Schemas['TextFilter'][];
  onChangeText: (text: string) => void;
}

/** The filters that the search text sets. Removing one removes its words, which also label a filter that has no name here. */
export function TextFilterChips({ filters, onChangeText }: TextFilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { flags, attributes } = useFilterToggles();
  const labelByName: Partial<Record<string, string>> = {
    ...Object.fromEntries([...flags, ...attributes].map(({ name, label }) => [name, label])),
    open: t('discovery.openNow'),
    offers: t('discovery.hasOffer'),
    all_hours: t('search.allHours'),
    cheapest: t('search.cheapest'),
  };

  if (filters.length === 0) {
    return null;
  }
  return (
    <View testID="text-filters" style={styles.row}>
      <LimitedFontScale>
        {filters.map(({ name, text, remainingText }) => (
          <Chip
            key={name + text}
            label={labelByName[name] ?? text}
            isSelected
            isRemovable
            onPress={() => onChangeText(remainingText)}
          />
        ))}
      </LimitedFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
