import { useTranslation } from 'react-i18next';

import type { SelectOption } from '../../../ui/selection';
import { CATEGORIES, type Category } from './categories';
import { CategoryIcon } from './CategoryIcon';

export function useCategoryOptions(): SelectOption<Category>[] {
  const { t } = useTranslation();

  return CATEGORIES.map(category => ({
    value: category,
    label: t(`categories.${category}`),
    leading: <CategoryIcon category={category} size={32} />,
  }));
}
