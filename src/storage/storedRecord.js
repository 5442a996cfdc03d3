import { readVersionedJson, writeVersionedJson } from "./versionedJson.js";

/**
 * Creates an observable device copy of server data, under one `key` of `storage`.
 * `trim` bounds what is written to disk; the value in memory stays whole.
 */
export function createStoredRecord({
  storage,
  key,
  emptyValue,
  isValid,
  trim = (value) => value,
}) {
  const listeners = new Set();
  let currentValue;

  function read() {
    currentValue ??= readVersionedJson(storage, key, isValid) ?? emptyValue;
    return currentValue;
  }

  function write(value) {
    currentValue = value;
    try {
      writeVersionedJson(storage, key, trim(value));
    } catch {
      // Storage is full. The value stays in memory, and the server still has it.
    }
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { read, write, subscribe, clear: () => write(emptyValue) };
}
