import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { StackScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../state/hooks';
import { BackButton } from '../../../ui/BackButton';
import { SearchField } from '../../../ui/forms/SearchField';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { spacing } from '../../../ui/theme';
import { FilterChips } from '../../common/filters/FilterChips';
import { countActiveFilters } from '../../common/filters/searchFiltersSlice';
import { SearchBanner } from '../banners/SearchBanner';
import { MicrophoneButton } from '../voiceSearch/MicrophoneButton';
import { VoiceSearchSheet } from '../voiceSearch/VoiceSearchSheet';
import { CategoryShortcuts } from './CategoryShortcuts';
import { ProductResults } from './ProductResults';
import { RecentSearches } from './RecentSearches';
import { type ResultSegment, ResultSegments } from './ResultSegments';
import { type ResultsView, SearchResults } from './SearchResults';
import { useTextFilterNames } from './useInterpretation';
import type { ProductSort } from './useProductSearch';
import { useScopedFilters } from './useScopedFilters';
import { MAX_SEARCH_TEXT_LENGTH, useSearchText } from './useSearchText';

export function SearchScreen({ route }: StackScreenProps<'Search'>): ReactElement {
  const startsWith = route.params?.startsWith ?? 'keyboard';
  const { t } = useTranslation();
  const { inputText, searchText, setInputText, replaceText, submitText } = useSearchText();
  const [inputMode, setInputMode] = useState(startsWith);
  const [segment, setSegment] = useState<ResultSegment>('stores');
  const [productSort, setProductSort] = useState<ProductSort>('distance');
  const [view, setView] = useState<ResultsView>();
  const areFiltersReady = useScopedFilters(route.params);
  const textFilterNames = useTextFilterNames(searchText);
  const hasFilters = useAppSelector(state => countActiveFilters(state.searchFilters) > 0);
  const showsResults = searchText !== '' || hasFilters || startsWith === 'results';
  const results =
    searchText !== '' && segment === 'products' ? (
      <ProductResults
        searchText={searchText}
        sort={productSort}
        onSortChange={setProductSort}
        onChangeText={replaceText}
        onSegmentChange={setSegment}
      />
    ) : (
      <SearchResults searchText={searchText} view={view ?? 'list'} onViewChange={setView} onChangeText={replaceText} />
    );

  function startVoiceSearch(): void {
    Keyboard.dismiss();
    setInputMode('voice');
  }

  function submitSearch(text: string): void {
    submitText(text);
    // mapMode applies only now, because the keyboard would cover the map during typing.
    setView(selectedView => selectedView ?? route.params?.mapMode);
  }

  function submitSpokenText(text: string): void {
    setInputMode('results');
    submitSearch(text);
  }

  return (
    <Screen>
      <ScreenHeader style={styles.header}>
        <BackButton />
        <SearchField
          // autoFocus applies on mount only.
          key={inputMode}
          autoFocus={inputMode === 'keyboard'}
          placeholder={t('search.shortPlaceholder')}
          value={inputText}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          onChangeText={setInputText}
          onSubmitEditing={() => submitSearch(inputText)}
          trailing={<MicrophoneButton onActivate={startVoiceSearch} />}
          style={styles.flexible}
        />
      </ScreenHeader>
      {searchText !== '' && (
        <ResultSegments searchText={searchText} productSort={productSort} value={segment} onChange={setSegment} />
      )}
      <FilterChips textFilterNames={textFilterNames} />
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.flexible}>
        {showsResults ? (
          areFiltersReady && results
        ) : (
          <ScrollView
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.suggestions}
          >
            <RecentSearches onSelect={submitSearch} />
            <SearchBanner style={styles.banner} />
            <CategoryShortcuts />
          </ScrollView>
        )}
      </KeyboardAvoidingView>
      {inputMode === 'voice' && (
        <VoiceSearchSheet
          onFinalText={submitSpokenText}
          onTypeInstead={() => setInputMode('keyboard')}
          onClose={() => setInputMode('results')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, paddingBottom: spacing.xs },
  flexible: { flex: 1 },
  banner: { marginHorizontal: spacing.lg },
  suggestions: { gap: spacing.lg, paddingVertical: spacing.md },
});
