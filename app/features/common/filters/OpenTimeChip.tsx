import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/sheets/Sheet';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { OpenTimePicker } from './OpenTimePicker';
import { updateSearchFilters } from './searchFiltersSlice';

interface OpenTimeChipProps {
  /** Replaces the chip's own sheet, for a chip that is inside one. */
  onChooseTime?: () => void;
  /** Shows a chosen time with a short weekday, and no other word. */
  isCompact?: boolean;
}

/** Its label switches "Open now", and its arrow offers another time. */
export function OpenTimeChip({ onChooseTime, isCompact }: OpenTimeChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const { openNow, openAt } = useAppSelector(state => state.searchFilters);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isSelected = openNow || openAt !== null;

  function formatOpenAt(timestamp: string): string {
    return isCompact
      ? formatDate(timestamp, 'EEE HH:mm')
      : t('discovery.openAt', { time: formatDate(timestamp, 'EEEE HH:mm') });
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.row}>
      <Chip
        label={openAt ? formatOpenAt(openAt) : t('discovery.openNow')}
        icon="clock-outline"
        isSelected={isSelected}
        onPress={() => dispatch(updateSearchFilters({ openNow: !isSelected, openAt: null }))}
        style={styles.label}
      />
      <IconButton
        icon="chevron-down"
        label={t('discovery.chooseOpenTime')}
        color={isSelected ? 'primary' : 'text'}
        size={36}
        onPress={onChooseTime ?? (() => setIsSheetVisible(true))}
        style={[styles.arrow, isSelected && styles.selectedArrow]}
      />
      <Sheet isVisible={isSheetVisible} title={t('discovery.chooseOpenTime')} onClose={closeSheet}>
        <OpenTimePicker onSelect={closeSheet} />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A touch target does not extend past its parent, so the padding leaves room for hitSlop.
  row: { flexDirection: 'row', flexShrink: 1, margin: -spacing.xs, padding: spacing.xs },
  label: { paddingEnd: spacing.sm, borderEndWidth: 0, borderTopEndRadius: 0, borderBottomEndRadius: 0 },
  arrow: {
    height: 'auto',
    borderWidth: 1,
    borderColor: colors.divider,
    borderTopStartRadius: 0,
    borderBottomStartRadius: 0,
    backgroundColor: colors.surface,
  },
  selectedArrow: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
