import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch } from '../../../state/hooks';
import { addRecentSearch } from './recentSearchesSlice';

const DEBOUNCE_MS = 300;

/** The server's limit for `q`. */
export const MAX_SEARCH_TEXT_LENGTH = 200;

interface SearchText {
  inputText: string;
  /** Follows `inputText` after a pause in typing, or at once after `submitText`. */
  searchText: string;
  setInputText: (text: string) => void;
  /** Searches at once, and adds no recent search. Its identity is stable. */
  replaceText: (text: string) => void;
  submitText: (text: string) => void;
}

export function useSearchText(): SearchText {
  const dispatch = useAppDispatch();
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearchText(inputText.trim()), inputText === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText]);

  const replaceText = useCallback((text: string) => {
    setInputText(text);
    setSearchText(text);
  }, []);

  function submitText(text: string): void {
    const submittedText = text.slice(0, MAX_SEARCH_TEXT_LENGTH).trim();
    replaceText(submittedText);
    dispatch(addRecentSearch(submittedText));
    Keyboard.dismiss();
  }

  return { inputText, searchText, setInputText, replaceText, submitText };
}
