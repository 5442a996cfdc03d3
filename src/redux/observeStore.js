/** Calls `onChange(value)` whenever the result of `selector` changes. Returns the unsubscribe function. */
export function observeStore(store, selector, onChange) {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  });
}
