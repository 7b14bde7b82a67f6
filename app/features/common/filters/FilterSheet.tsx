import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Sheet, type SheetProps } from '../../../ui/sheets/Sheet';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { CATEGORIES, type Category, useCategoryAppearance } from '../categories/categories';
import { FLAG_FILTERS } from './flagFilters';
import { clearSearchFilters, countActiveFilters, updateSearchFilters } from './searchFiltersSlice';

function CategoryOption({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => state.searchFilters.category === category);
  const { icon } = useCategoryAppearance(category);

  return (
    <Chip
      label={t(`categories.${category}`)}
      icon={icon}
      isSelected={isSelected}
      onPress={() => dispatch(updateSearchFilters({ category: isSelected ? null : category }))}
    />
  );
}

/** Each change applies at once, so closing the sheet discards nothing. */
export function FilterSheet({ isVisible, onClose }: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(state => state.searchFilters);

  const footer = (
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
  );

  return (
    <Sheet isVisible={isVisible} title={t('discovery.filters')} footer={footer} onClose={onClose}>
      <ListGroup>
        {FLAG_FILTERS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`discovery.${name}`)}
            trailing={
              <Switch
                label={t(`discovery.${name}`)}
                value={filters[name]}
                onChange={value => dispatch(updateSearchFilters({ [name]: value }))}
              />
            }
          />
        ))}
      </ListGroup>
      <Text role="heading" variant="label" color="textSecondary">
        {t('stores.category')}
      </Text>
      <View style={styles.wrappingRow}>
        <Chip
          label={t('stores.allCategories')}
          icon="view-grid"
          isSelected={filters.category === null}
          onPress={() => dispatch(updateSearchFilters({ category: null }))}
        />
        {CATEGORIES.map(category => (
          <CategoryOption key={category} category={category} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
