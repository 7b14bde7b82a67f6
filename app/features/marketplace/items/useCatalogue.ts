import { useState } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, useApiQuery, usePagedApiQuery } from '../../../services/api/queries';
import { useDebouncedText } from '../../../ui/forms/useDebouncedText';

/** The server's limit for `q`. */
export const MAX_ITEM_SEARCH_LENGTH = 200;
export const CATALOGUE_SORTS = ['default', 'title', 'price', 'unitPrice'] as const;

type CatalogueSort = (typeof CATALOGUE_SORTS)[number];
export type ItemSection = Schemas['ItemSections']['sections'][number];

export interface Catalogue {
  itemsQuery: PagedQuery<Schemas['Item']>;
  /** Of the whole store. Absent until it has loaded. */
  itemCount: number | undefined;
  sections: ItemSection[];
  selectedSection: ItemSection | undefined;
  inputText: string;
  searchText: string;
  sort: CatalogueSort;
  /** Also selects all sections, so that a forgotten section hides no result. */
  changeText: (text: string) => void;
  selectSection: (name: string | undefined) => void;
  selectSort: (sort: CatalogueSort) => void;
}

export function useItemSections(storeId: string): Schemas['ItemSections'] | undefined {
  return useApiQuery('/stores/{id}/item-sections', { path: { id: storeId } }).data;
}

/** A store's items, with the search text, the section and the order that the user has chosen. */
export function useCatalogue(storeId: string): Catalogue {
  const [inputText, setInputText] = useState('');
  const [sectionName, selectSection] = useState<string>();
  const [sort, selectSort] = useState<CatalogueSort>('default');
  const searchText = useDebouncedText(inputText);
  const { itemCount, sections = [] } = useItemSections(storeId) ?? {};
  const selectedSection = sections.find(section => section.name === sectionName);

  const query = {
    q: searchText || undefined,
    section: selectedSection?.name,
    sort: sort === 'default' ? undefined : sort,
  };
  const hasParameters = Object.values(query).some(value => value !== undefined);
  // Without `query`, the key is that of the page which the store's screen has preloaded.
  const itemsQuery = usePagedApiQuery(
    '/stores/{id}/items',
    { path: { id: storeId }, query: hasParameters ? query : undefined },
    { keepsPreviousData: true },
  );

  function changeText(text: string): void {
    setInputText(text);
    selectSection(undefined);
  }

  return {
    itemsQuery,
    itemCount,
    sections,
    selectedSection,
    inputText,
    searchText,
    sort,
    changeText,
    selectSection,
    selectSort,
  };
}
