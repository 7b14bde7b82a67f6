import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../../i18n/formatters';
import { useIsTextLarge } from '../../../../ui/fontScale';
import { PressableScale } from '../../../../ui/PressableScale';
import { Text } from '../../../../ui/Text';
import { TextLink } from '../../../../ui/TextLink';
import { radii, spacing, tones, useTheme } from '../../../../ui/theme';
import { countRows, type ItemImport, type RowFilter } from '../itemImport';

const TILES = [
  { filter: 'new', tone: tones.success },
  { filter: 'changed', tone: tones.warning },
  { filter: 'unchanged', tone: tones.neutral },
  { filter: 'problems', tone: tones.error },
] as const;

interface OutcomeTilesProps {
  itemImport: ItemImport;
  value: RowFilter;
  onChange: (filter: RowFilter) => void;
}

export function OutcomeTiles({ itemImport, value, onChange }: OutcomeTilesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const skippedCount = itemImport.counts.skipped;

  return (
    <View style={styles.section}>
      <View role="tablist" style={styles.tiles}>
        {TILES.map(({ filter, tone: { background, foreground } }) => (
          <PressableScale
            key={filter}
            role="tab"
            aria-selected={filter === value}
            aria-label={`${t(`itemImport.filters.${filter}`)}: ${countRows(itemImport, filter)}`}
            onPress={() => onChange(filter)}
            style={[
              styles.tile,
              isTextLarge && styles.wideTile,
              { backgroundColor: colors[background], borderColor: colors[filter === value ? foreground : background] },
            ]}
          >
            <Text variant="title" color={foreground}>
              {formatCount(countRows(itemImport, filter))}
            </Text>
            <Text variant="caption" weight="medium" color={foreground}>
              {t(`itemImport.filters.${filter}`)}
            </Text>
          </PressableScale>
        ))}
      </View>
      {skippedCount > 0 && (
        <View style={styles.skipped}>
          <Text variant="caption" color="textSecondary" style={styles.skippedText}>
            {t('itemImport.skipped', { number: formatCount(skippedCount) })}
          </Text>
          <TextLink label={t('itemImport.showSkipped')} onPress={() => onChange('skipped')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  wideTile: { flexBasis: '40%' },
  skipped: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skippedText: { flex: 1 },
});
