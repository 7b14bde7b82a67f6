import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Returns the trimmed `inputText` after a pause in typing, or at once when it is cleared. */
export function useDebouncedText(inputText: string): string {
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(inputText.trim()), inputText === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText]);

  return inputText === '' ? '' : debouncedText;
}
