import { describe, test } from "node:test";
import { expect } from "expect";
import { createStoredRecord } from "../../src/storage/storedRecord.js";
import { createMemoryStorage } from "./memoryStorage.js";

function openRecord(storage = createMemoryStorage()) {
  return createStoredRecord({
    storage,
    key: "items",
    emptyValue: [],
    isValid: (items) => items.every(Number.isFinite),
    trim: (items) => items.slice(0, 2),
  });
}

describe("a stored record", () => {
  test("is whole in memory and trimmed after a relaunch", () => {
    const storage = createMemoryStorage();
    const record = openRecord(storage);
    record.write([1, 2, 3]);
    expect(record.read()).toEqual([1, 2, 3]);
    expect(openRecord(storage).read()).toEqual([1, 2]);
  });

  for (const json of [
    "",
    "null",
    "[1]",
    '{"version":1,"val',
    '{"version":2,"value":[1]}',
    '{"version":1,"value":{}}',
    '{"version":1,"value":["a"]}',
  ]) {
    test(`is empty when storage holds '${json}'`, () => {
      expect(openRecord(createMemoryStorage([["items", json]])).read()).toEqual(
        [],
      );
    });
  }

  test("keeps the new value in memory when storage is full", () => {
    const storage = createMemoryStorage();
    const record = openRecord(storage);
    storage.isFull = true;
    record.write([1]);
    expect(record.read()).toEqual([1]);
  });

  test("stays cleared after a relaunch", () => {
    const storage = createMemoryStorage();
    openRecord(storage).write([1]);
    openRecord(storage).clear();
    expect(openRecord(storage).read()).toEqual([]);
  });

  test("notifies a listener until it unsubscribes", () => {
    const record = openRecord();
    const observedValues = [];
    const unsubscribe = record.subscribe(() =>
      observedValues.push(record.read()),
    );
    record.write([1]);
    unsubscribe();
    record.write([2]);
    expect(observedValues).toEqual([[1]]);
  });
});
