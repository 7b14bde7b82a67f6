import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { useAppDispatch } from '../../../state/hooks';
import { Badge } from '../../../ui/Badge';
import { applyOpacity, createThemedStyles, radii, spacing } from '../../../ui/theme';
import { NearbyItemRow } from '../../marketplace/items/NearbyItemRow';
import { addRecentSearch } from './recentSearchesSlice';
import type { ProductSort } from './useProductSearch';

interface ProductResultRowProps {
  item: Schemas['NearbyItem'];
  sort: ProductSort;
  isCheapest: boolean;
  /** Becomes a recent search when the item is opened. */
  searchText: string;
}

export const ProductResultRow = memo(({ item, sort, isCheapest, searchText }: ProductResultRowProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const comparedUnit = sort === 'unitPrice' && item.unitPrice ? item.unitPrice.unit : 'item';

  return (
    <NearbyItemRow
      item={item}
      priceBadge={isCheapest && <Badge label={t(`productSearch.cheapest.${comparedUnit}`)} tone="successFilled" />}
      onOpen={() => dispatch(addRecentSearch(searchText))}
      style={isCheapest ? styles.cheapest : styles.row}
    />
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  cheapest: {
    // Covers the divider of the previous row.
    marginTop: -1,
    marginHorizontal: -spacing.sm - 1,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.success,
    borderRadius: radii.card,
    backgroundColor: applyOpacity(colors.successContainer, 0.5),
  },
}));
