import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import type { RecoveryAction } from './useAreaAction';

/** `cheapest` only sorts, and `halal` already falls back to the stores of unknown status. */
const RETAINED_FILTER_NAMES = ['cheapest', 'halal'];

export const TextFilterActionContext = createContext<RecoveryAction | undefined>(undefined);

interface TextFilterActionProviderProps {
  /** The filters that the search text sets. */
  filters: Schemas['TextFilter'][];
  onChangeText: (text: string) => void;
  children: ReactNode;
}

/** Prefers `open`, which at night excludes nearly every store. */
function findRemovableFilter(filters: Schemas['TextFilter'][]): Schemas['TextFilter'] | undefined {
  return (
    filters.find(({ name }) => name === 'open') ?? filters.find(({ name }) => !RETAINED_FILTER_NAMES.includes(name))
  );
}

/** Gives the empty states of the list, the map and the Radar the action that removes a filter from the search text. */
export function TextFilterActionProvider({
  filters,
  onChangeText,
  children,
}: TextFilterActionProviderProps): ReactElement {
  const { t } = useTranslation();
  const filter = findRemovableFilter(filters);
  const action: RecoveryAction | undefined = filter && {
    label: t('search.removeWords', { words: isolateText(filter.text) }),
    icon: 'filter-remove-outline',
    onPress: () => onChangeText(filter.remainingText),
  };

  return <TextFilterActionContext value={action}>{children}</TextFilterActionContext>;
}
