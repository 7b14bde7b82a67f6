import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../ui/Chip';
import { IconTile } from '../../../ui/IconTile';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import type { Category } from './categories';
import { useCategoryOptions } from './useCategoryOptions';

interface CategoryChipProps {
  /** `null` means every category. */
  category: Category | null;
  onChange: (category: Category | null) => void;
  /** Uses a shorter label while `category` is `null`. */
  isCompact?: boolean;
}

export function CategoryChip({ category, onChange, isCompact }: CategoryChipProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const allOption = {
    value: null,
    label: t('stores.allCategories'),
    leading: <IconTile icon="view-grid" tone="neutral" size={32} />,
  };
  const options = [allOption, ...useCategoryOptions()];
  const unselectedLabel = isCompact ? t('stores.category') : allOption.label;

  return (
    <>
      <Chip
        label={category ? t(`categories.${category}`) : unselectedLabel}
        isSelected={category !== null}
        hasMenu
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('stores.category')}
        options={options}
        value={category}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
