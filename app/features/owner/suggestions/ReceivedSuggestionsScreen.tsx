import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedApiQuery } from '../../../services/api/queries';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { SuggestionCard } from './SuggestionCard';

export function ReceivedSuggestionsScreen(): ReactElement {
  const { t } = useTranslation();
  const suggestionsQuery = usePagedApiQuery('/me/received-suggestions', {});

  return (
    <Screen title={t('suggestions.received.title')}>
      <PaginatedList
        query={suggestionsQuery}
        renderItem={suggestion => <SuggestionCard suggestion={suggestion} />}
        emptyState={
          <EmptyState
            illustration="store"
            title={t('suggestions.received.emptyTitle')}
            message={t('suggestions.received.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
