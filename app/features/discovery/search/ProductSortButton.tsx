import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { PRODUCT_SORTS, type ProductSort } from './useProductSearch';

interface ProductSortButtonProps {
  sort: ProductSort;
  onChange: (sort: ProductSort) => void;
}

export function ProductSortButton({ sort, onChange }: ProductSortButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const sortName = t(`productSearch.sorts.${sort}`);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <PressableScale
        aria-label={`${t('productSearch.sortLabel')} ${sortName}`}
        hitSlop={spacing.xs}
        onPress={openSheet}
        style={styles.button}
      >
        <Icon name="swap-vertical" size={18} />
        {!isNarrowLayout && <Text color="textSecondary">{t('productSearch.sortLabel')}</Text>}
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {sortName}
        </Text>
        <Icon name="chevron-down" size={17} />
      </PressableScale>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('productSearch.sortTitle')}
        options={PRODUCT_SORTS.map(value => ({ value, label: t(`productSearch.sorts.${value}`) }))}
        value={sort}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  label: { flexShrink: 1 },
}));
