const MAX_ENTRY_COUNT = 5000;

/** Caches the results of a pure function, in bounded memory. Callers share each result, and must not change it. */
export function memoizeByText<Result>(computeResult: (text: string) => Result): (text: string) => Result {
  const entriesByText = new Map<string, { result: Result }>();
  return text => {
    if (entriesByText.size >= MAX_ENTRY_COUNT) {
      entriesByText.clear();
    }
    const entry = entriesByText.get(text) ?? { result: computeResult(text) };
    entriesByText.set(text, entry);
    return entry.result;
  };
}
