import { memo, type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCount } from '../../../i18n/formatters';
import { Chip } from '../../../ui/Chip';
import { SearchField } from '../../../ui/forms/SearchField';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { IconButton } from '../../../ui/IconButton';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { CollapseHeaderContext } from '../../common/gallery/useCollapsingHeader';
import { type Catalogue, CATALOGUE_SORTS, MAX_ITEM_SEARCH_LENGTH } from './useCatalogue';

type SectionChipsProps = Pick<Catalogue, 'sections' | 'selectedSection' | 'selectSection'>;

/** Memoized, because a store has up to 100 sections, which a keystroke must not render. */
const SectionChips = memo(({ sections, selectedSection, selectSection }: SectionChipsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <HorizontalRow gap={spacing.sm}>
      <Chip label={t('items.allSections')} isSelected={!selectedSection} onPress={() => selectSection(undefined)} />
      {sections.map(section => (
        <Chip
          key={section.name}
          label={section.name}
          count={section.itemCount}
          isSelected={section === selectedSection}
          onPress={() => selectSection(section.name)}
        />
      ))}
    </HorizontalRow>
  );
});

/** The search field, the sort button and the section chips. */
export function CatalogueControls({ catalogue }: { catalogue: Catalogue }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const collapseHeader = useContext(CollapseHeaderContext);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const { itemCount, sections, selectedSection, sort, selectSection } = catalogue;
  const isSorted = sort !== 'default';

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={
            itemCount
              ? t('items.searchAmong', { count: itemCount, countText: formatCount(itemCount) })
              : t('items.search')
          }
          value={catalogue.inputText}
          maxLength={MAX_ITEM_SEARCH_LENGTH}
          onChangeText={catalogue.changeText}
          onFocus={collapseHeader}
          style={styles.searchField}
        />
        <IconButton
          icon="swap-vertical"
          label={t('items.sortTitle')}
          color={isSorted ? 'primary' : 'text'}
          size={48}
          onPress={() => setIsSortSheetVisible(true)}
          style={[styles.sortButton, isSorted && styles.activeSortButton]}
        />
      </View>
      {sections.length > 0 && (
        <SectionChips sections={sections} selectedSection={selectedSection} selectSection={selectSection} />
      )}
      <OptionSheet
        isVisible={isSortSheetVisible}
        title={t('items.sortTitle')}
        options={CATALOGUE_SORTS.map(value => ({ value, label: t(`items.sorts.${value}`) }))}
        value={sort}
        onChange={catalogue.selectSort}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: { gap: spacing.xs, paddingBottom: spacing.xs },
  searchRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  searchField: { flex: 1 },
  sortButton: { borderRadius: radii.control },
  activeSortButton: { backgroundColor: colors.primaryContainer },
}));
