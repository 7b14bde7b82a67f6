import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { LimitedFontScale, useIsTextLarge } from '../../../ui/fontScale';
import { Sheet, type SheetProps } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { OpenTimeChip } from './OpenTimeChip';
import { OpenTimePicker } from './OpenTimePicker';
import { clearSearchFilters, countActiveFilters } from './searchFiltersSlice';
import { type FilterToggle, useFilterToggles } from './useFilterToggles';

function renderToggle(toggle: FilterToggle): ReactElement {
  return <Chip key={toggle.name} {...toggle} />;
}

function ToggleGroup({ title, toggles }: { title: string; toggles: FilterToggle[] }): ReactElement {
  return (
    <>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <View style={styles.wrappingRow}>{toggles.map(renderToggle)}</View>
    </>
  );
}

/** Each change applies at once, so closing the sheet discards nothing. */
export function FilterSheet({ isVisible, onClose }: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(state => state.searchFilters);
  const { flags, attributes, categories } = useFilterToggles();
  const isTextLarge = useIsTextLarge();
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  const footer = (
    <LimitedFontScale>
      <View style={styles.wrappingRow}>
        <Button label={t('discovery.showResults')} onPress={onClose} style={styles.button} />
        <Button
          label={t('discovery.clearFilters')}
          variant="neutral"
          isDisabled={countActiveFilters(filters) === 0}
          onPress={() => dispatch(clearSearchFilters())}
          style={styles.button}
        />
      </View>
    </LimitedFontScale>
  );

  if (isChoosingTime) {
    return (
      <Sheet isVisible={isVisible} title={t('discovery.chooseOpenTime')} onClose={() => setIsChoosingTime(false)}>
        <OpenTimePicker onSelect={() => setIsChoosingTime(false)} />
      </Sheet>
    );
  }

  return (
    <Sheet isVisible={isVisible} title={t('discovery.filters')} footer={footer} onClose={onClose}>
      <View style={styles.wrappingRow}>
        <OpenTimeChip isCompact={isTextLarge} onChooseTime={() => setIsChoosingTime(true)} />
        {flags.map(renderToggle)}
      </View>
      <ToggleGroup title={t('stores.category')} toggles={categories} />
      <ToggleGroup title={t('discovery.attributes')} toggles={attributes} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
