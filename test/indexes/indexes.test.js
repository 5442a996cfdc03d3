// The emulator needs no index, but reports those that production would have
// needed for the queries run since it started. This test therefore runs last.
import { test } from "node:test";
import { expect } from "expect";
import declared from "../../firestore.indexes.json" with { type: "json" };
import {
  BACKEND_INDEXES,
  getBackendPorts,
  LOOPBACK_HOST,
  PROJECT_ID,
} from "../emulator/addresses.js";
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

async function fetchIndexUsage(backendIndex) {
  const origin = `http://${LOOPBACK_HOST}:${getBackendPorts(backendIndex).firestore}`;
  const response = await fetch(
    `${origin}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`,
  );
  return (await response.json()).reports ?? [];
}

test("firestore.indexes.json declares every composite index that a query used", async () => {
  await runFilterCombinations();
  const reports = (
    await Promise.all(BACKEND_INDEXES.map(fetchIndexUsage))
  ).flat();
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
