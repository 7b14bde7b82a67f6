import type { AppStore, RootState } from './store';

/** Calls `onChange` each time the value that `selectValue` returns changes, until unsubscribed. */
export function subscribeToValue<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let currentValue = selectValue(store.getState());

  return store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== currentValue) {
      currentValue = nextValue;
      onChange(nextValue);
    }
  });
}
