import { foldText } from "../../../domain/search.js";
import {
  foldAddress,
  getEntryIdentity,
  getEntrySignature,
  getEventIdentity,
  getEventSignature,
} from "./identity.js";
import { groupByKey, hashValues } from "./rows.js";

// About 100 m.
const SAME_POSITION_DEGREES = 0.001;

/** Returns the document id of the item that a row with `importKey` creates. */
export function getImportId(importKey) {
  return hashValues("id", importKey);
}

// A matching pass pairs a row and an item whose keys are equal and not null.
function buildFieldPass(getKey) {
  return { getRowKey: (row) => getKey(row.fields), getItemKey: getKey };
}

// Among items with the same content, a row gets the one that it imported.
function buildSignaturePasses(getSignature) {
  const keyedPass = {
    getRowKey: (row) => `${row.importKey}|${getSignature(row.fields)}`,
    getItemKey: (item) => `${item.importKey}|${getSignature(item)}`,
  };
  return [keyedPass, buildFieldPass(getSignature)];
}

const IMPORT_KEY_PASSES = [
  { getRowKey: (row) => row.importKey, getItemKey: (item) => item.importKey },
  {
    getRowKey: (row) => getImportId(row.importKey),
    getItemKey: (item) => item.id,
  },
];

// Content goes before keys, because some exporters renumber their UIDs at every export.
const PASSES = {
  events: [
    ...buildSignaturePasses(getEventSignature),
    buildFieldPass(getEventIdentity),
    ...IMPORT_KEY_PASSES,
  ],
  guide: [
    ...buildSignaturePasses(getEntrySignature),
    ...IMPORT_KEY_PASSES,
    buildFieldPass((entry) => (entry.address ? getEntryIdentity(entry) : null)),
  ],
};

function getLocation({ address, lat = null, lon = null }) {
  return { address: foldAddress(address), lat, lon };
}

function areLocationsCompatible(a, b) {
  if (!a.address.includes(b.address) && !b.address.includes(a.address))
    return false;
  if (a.lat === null || b.lat === null) return true;
  return (
    Math.abs(a.lat - b.lat) < SAME_POSITION_DEGREES &&
    Math.abs(a.lon - b.lon) < SAME_POSITION_DEGREES
  );
}

/** Pairs a row with the only entry of its name whose location does not contradict its own. */
function matchPartialAddresses(rows, items) {
  const homonymsByName = groupByKey(
    items.map((item) => ({ item, location: getLocation(item) })),
    ({ item }) => foldText(item.name),
  );
  return rows.flatMap((row) => {
    const rowLocation = getLocation(row.fields);
    const homonyms = homonymsByName.get(foldText(row.fields.name)) ?? [];
    const candidates = homonyms.filter(({ location }) =>
      areLocationsCompatible(location, rowLocation),
    );
    if (candidates.length !== 1) return [];
    homonyms.splice(homonyms.indexOf(candidates[0]), 1);
    return [[row, candidates[0].item]];
  });
}

/** Returns a map from each of `rows` to its existing item, if any. No item is used twice. */
export function matchItems(contentType, rows, existingItems) {
  const matches = new Map();
  const unmatchedItems = new Set(existingItems);
  const listUnmatchedRows = () => rows.filter((row) => !matches.has(row));

  for (const { getRowKey, getItemKey } of PASSES[contentType]) {
    const itemsByKey = groupByKey(unmatchedItems, getItemKey);
    for (const row of listUnmatchedRows()) {
      const key = getRowKey(row);
      const item = key && itemsByKey.get(key)?.shift();
      if (!item) continue;
      matches.set(row, item);
      unmatchedItems.delete(item);
    }
  }
  if (contentType !== "guide") return matches;
  return new Map([
    ...matches,
    ...matchPartialAddresses(listUnmatchedRows(), [...unmatchedItems]),
  ]);
}
