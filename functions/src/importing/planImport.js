import { CONTENT_TYPES } from "../../../domain/content/types.js";
import { foldText } from "../../../domain/search.js";
import { foldAddress, getEventIdentity } from "./identity.js";
import { getImportId, matchItems } from "./matchItems.js";
import { hashValues } from "./rows.js";

export { getImportId };

/** Tests whether `address` only omits a part of `fullAddress`, such as its postcode and city. */
function isPartialAddress(address, fullAddress) {
  const [part, whole] = [address, fullAddress].map(foldAddress);
  return part !== whole && whole.includes(part);
}

/** Returns the fields of `item`, overwritten only by the values that the file carries. */
function mergeFields({ fields, defaultedFields = [] }, item) {
  const merged = Object.fromEntries(
    Object.entries(fields).map(([field, value]) => {
      const isInFile = value !== null && !defaultedFields.includes(field);
      return [field, isInFile ? value : (item[field] ?? value)];
    }),
  );
  if (defaultedFields.includes("endAt")) {
    const durationMs = item.allDay ? 0 : item.endAt - item.startAt;
    merged.endAt = fields.startAt + durationMs;
  }
  if (isPartialAddress(fields.address, item.address))
    merged.address = item.address;
  return merged;
}

function planUpdate(row, item, { titleField, editorId }) {
  const fields = mergeFields(row, item);
  const isUnchanged = Object.entries(fields).every(
    ([field, value]) => value === (item[field] ?? null),
  );
  if (isUnchanged) return { action: "skip", reason: "unchanged" };
  if (item.ownerId !== editorId)
    return { action: "skip", reason: "ownedByColleague" };

  const update = {
    action: "update",
    id: item.id,
    importKey: row.importKey,
    fields,
  };
  return foldText(fields[titleField]) === foldText(item[titleField])
    ? { ...update, reason: "changed" }
    : { ...update, reason: "renamed", parameters: { value: item[titleField] } };
}

function planCreation(row, existingIds) {
  // An exporter can reuse the UID of an item that another row has matched.
  let { importKey } = row;
  while (existingIds.has(getImportId(importKey))) {
    importKey = hashValues(importKey, row.label, row.startAt);
  }
  return {
    action: "create",
    reason: "new",
    id: getImportId(importKey),
    importKey,
    fields: row.fields,
  };
}

function planSkip({ label, startAt, skip }, activeEventIdentities) {
  const { reason, ...parameters } = skip;
  const isStillListed =
    reason === "cancelled" &&
    activeEventIdentities.has(getEventIdentity({ title: label, startAt }));
  return {
    action: "skip",
    reason: isStillListed ? "cancelledButListed" : reason,
    parameters,
  };
}

/**
 * Returns one planned row for each of `rows`, in order: `{label, lineNumber?, startAt?, allDay?,
 * action, reason, parameters, warnings}`, plus `{id, importKey, fields}` unless `action` is "skip".
 */
export function planImport({ contentType, rows, existingItems, editorId }) {
  const { titleField } = CONTENT_TYPES[contentType];
  const matches = matchItems(
    contentType,
    rows.filter((row) => !row.skip),
    existingItems,
  );
  const existingIds = new Set(existingItems.map(({ id }) => id));
  const activeEvents =
    contentType === "events"
      ? existingItems.filter(({ status }) => status !== "cancelled")
      : [];
  const activeEventIdentities = new Set(activeEvents.map(getEventIdentity));

  function planRow(row) {
    if (row.skip) return planSkip(row, activeEventIdentities);
    if (!matches.has(row)) return planCreation(row, existingIds);
    return planUpdate(row, matches.get(row), { titleField, editorId });
  }

  return rows.map((row) => {
    const { skip, importKey, fields, defaultedFields, ...summary } = row;
    return { parameters: {}, warnings: [], ...summary, ...planRow(row) };
  });
}
