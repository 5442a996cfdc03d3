// The emulator needs no index, but reports those that production would have
// needed for the queries run since it started. This test therefore runs last.
import { test } from "node:test";
import { expect } from "expect";
import declared from "../../firestore.indexes.json" with { type: "json" };
import { PROJECT_ID } from "../emulator/addresses.js";
import { FIRESTORE_ADMIN_URL } from "../support/backend.js";
import { runFilterCombinations } from "./runFilterCombinations.js";

function describeIndex(collectionGroup, fields) {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== "__name__")
    .map(
      ({ fieldPath, order, arrayConfig }) =>
        `${fieldPath} ${order ?? arrayConfig}`,
    );
  return `${collectionGroup}: ${fieldNames.join(", ")}`;
}

test("firestore.indexes.json declares every composite index that a query used", async () => {
  await runFilterCombinations();
  const response = await fetch(
    `${FIRESTORE_ADMIN_URL}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`,
  );
  const { reports } = await response.json();

  const usedIndexes = reports.map(({ index }) =>
    describeIndex(/collectionGroups\/(\w+)/.exec(index.name)[1], index.fields),
  );
  const declaredIndexes = declared.indexes.map(({ collectionGroup, fields }) =>
    describeIndex(collectionGroup, fields),
  );
  expect(usedIndexes).not.toEqual([]);
  expect(
    usedIndexes.filter((index) => !declaredIndexes.includes(index)),
  ).toEqual([]);
});
