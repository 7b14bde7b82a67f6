const DEFAULT_MAX_ENTRY_COUNT = 5000;

/** Caches the results of a pure function, in bounded memory. Callers share each result, and must not change it. */
export function memoizeByText<Result>(
  computeResult: (text: string) => Result,
  maxEntryCount = DEFAULT_MAX_ENTRY_COUNT,
): (text: string) => Result {
  const entriesByText = new Map<string, { result: Result }>();
  return text => {
    if (entriesByText.size >= maxEntryCount) {
      entriesByText.clear();
    }
    const entry = entriesByText.get(text) ?? { result: computeResult(text) };
    entriesByText.set(text, entry);
    return entry.result;
  };
}
