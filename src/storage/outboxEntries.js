import { readVersionedJson, writeVersionedJson } from "./versionedJson.js";

const ENTRY_STATES = ["queued", "refused", "sent"];

function isValidEntry({ id, report, photoIds, sequence, createdAt, state }) {
  return (
    id &&
    report.category &&
    Array.isArray(photoIds) &&
    Number.isFinite(sequence) &&
    Number.isFinite(createdAt) &&
    ENTRY_STATES.includes(state)
  );
}

/**
 * Stores outbox entries in the MMKV instance `storage`, one key each, so that a
 * damaged entry cannot affect another. `freeSpace` is called when a write fails.
 */
export function createOutboxEntries(storage, freeSpace) {
  function find(id) {
    return readVersionedJson(storage, id, isValidEntry);
  }

  // `sequence` gives the order, because the device's clock can be wrong.
  function list() {
    return storage
      .getAllKeys()
      .map(find)
      .filter(Boolean)
      .sort((a, b) => a.sequence - b.sequence);
  }

  function save(entry) {
    try {
      writeVersionedJson(storage, entry.id, entry);
    } catch {
      freeSpace();
      writeVersionedJson(storage, entry.id, entry);
    }
  }

  function subscribe(listener) {
    const subscription = storage.addOnValueChangedListener(listener);
    return () => subscription.remove();
  }

  return { find, list, save, subscribe, remove: (id) => storage.remove(id) };
}
