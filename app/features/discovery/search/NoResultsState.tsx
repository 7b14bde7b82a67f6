import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../../i18n/language';
import { EmptyState } from '../../../ui/states/EmptyState';
import { NoStoresState } from '../../common/filters/NoStoresState';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { useOtherCity } from './useOtherCity';

interface NoResultsStateProps {
  searchQuery: StoreSearchQuery;
  title: string;
  hasTextFilters: boolean;
}

/** For a text that found nothing. If it names another city, the only action is the OtherCityOffer above. */
export function NoResultsState({ searchQuery, title, hasTextFilters }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherCity = useOtherCity(searchQuery.q ?? '')?.city;

  if (otherCity) {
    const message = t('search.otherCityHint', { cityName: otherCity[language] });
    return <EmptyState illustration="map" title={t('search.noResultsHereTitle')} message={message} isCompact />;
  }
  return (
    <NoStoresState
      searchQuery={searchQuery}
      title={title}
      hint={t(hasTextFilters ? 'search.filterHint' : 'search.spellingHint')}
      isCompact
    />
  );
}
