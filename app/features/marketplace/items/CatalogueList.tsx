import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { formatCount } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { Text } from '../../../ui/Text';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { CatalogueControls } from './CatalogueControls';
import { CATALOGUE_ROW_HEIGHT } from './CatalogueRow';
import { type ItemSection, useCatalogue } from './useCatalogue';

const SKELETON_ROW_COUNT = 8;

function CatalogueSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width={52} height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

function SectionHeading({ section }: { section: ItemSection }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.sectionHeading}>
      <Text role="heading" variant="label" color="success" numberOfLines={1} style={styles.sectionName}>
        {section.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('items.count', { count: section.itemCount, countText: formatCount(section.itemCount) })}
      </Text>
    </View>
  );
}

interface CatalogueListProps {
  storeId: string;
  renderItem: (item: Schemas['Item']) => ReactNode;
  /** For a store that has no items. */
  emptyState: ReactNode;
}

/** A store's items below the controls that search, filter and sort them. */
export function CatalogueList({ storeId, renderItem, emptyState }: CatalogueListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const catalogue = useCatalogue(storeId);
  const { itemsQuery, selectedSection, inputText, searchText, sort } = catalogue;
  const hasControls = inputText !== '' || Boolean(catalogue.itemCount) || Boolean(itemsQuery.data?.length);

  const noMatchState = (
    <EmptyState
      illustration="magnifier"
      title={t('items.noMatchTitle', { text: isolateText(searchText) })}
      message={t('items.noMatchMessage')}
      isCompact
    >
      <Button label={t('items.showAll')} variant="tonal" onPress={() => catalogue.changeText('')} />
    </EmptyState>
  );
  const loadedEmptyState = searchText === '' ? emptyState : noMatchState;

  return (
    <>
      {hasControls && <CatalogueControls catalogue={catalogue} />}
      {selectedSection && searchText === '' && <SectionHeading section={selectedSection} />}
      <PaginatedList
        // Another selection starts at its first row.
        key={JSON.stringify([searchText, selectedSection?.name, sort])}
        query={itemsQuery}
        renderItem={renderItem}
        rowGap={0}
        skeleton={<CatalogueSkeleton />}
        emptyState={itemsQuery.isPlaceholderData ? <CatalogueSkeleton /> : loadedEmptyState}
        isCompact
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { paddingTop: 0 },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: CATALOGUE_ROW_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  sectionHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 36,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.successContainer,
  },
  sectionName: { flexShrink: 1 },
}));
