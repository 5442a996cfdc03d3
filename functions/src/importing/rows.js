// Row construction that both readers share.
import { createHash } from "node:crypto";
import { MAX_IMPORT_ITEMS } from "../../../domain/content/imports.js";
import { TEXT_LIMITS } from "../../../domain/content/schemas.js";
import { validateInput } from "../../../domain/validation.js";
import { Refusal } from "../common/Refusal.js";

const MAX_QUOTED_LENGTH = 80;

const FIELD_LIMITS = {
  title: TEXT_LIMITS.title,
  name: TEXT_LIMITS.title,
  description: TEXT_LIMITS.body,
  place: TEXT_LIMITS.line,
  organiser: TEXT_LIMITS.line,
  address: TEXT_LIMITS.line,
  hours: TEXT_LIMITS.paragraph,
};

/** Returns 32 hexadecimal digits that depend only on `values`. */
export function hashValues(...values) {
  const hash = createHash("sha256").update(JSON.stringify(values));
  return hash.digest("hex").slice(0, 32);
}

/** Cuts `text` to `maxLength` UTF-16 units, outside any surrogate pair or Markdown escape. */
function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff\\]$/, "")}…`;
}

/** Builds a warning or a skip reason that quotes the offending `value`. */
export function buildNotice(reason, value) {
  return { reason, value: truncateText(value, MAX_QUOTED_LENGTH) };
}

export function buildLabel(title) {
  return truncateText(title, TEXT_LIMITS.title);
}

export function buildLimitRefusal(reason) {
  return new Refusal("invalid-argument", reason, { max: MAX_IMPORT_ITEMS });
}

/** Truncates over-long text, then validates. Returns `{fields, warnings}` or `{skip}`. */
export function validateFields(schema, input) {
  const truncatedInput = { ...input };
  const warnings = [];
  for (const [field, max] of Object.entries(FIELD_LIMITS)) {
    if (input[field]?.length > max) {
      truncatedInput[field] = truncateText(input[field], max);
      warnings.push({ ...buildNotice("textTruncated", input[field]), max });
    }
  }

  const { value, errors } = validateInput(schema, truncatedInput);
  return errors
    ? { skip: buildNotice("invalidValue", String(input[errors[0].field])) }
    : { fields: value, warnings };
}

/** Skips each row whose `importKey` or `getSignature(fields)` an earlier row has. */
export function skipDuplicates(rows, getSignature) {
  const seenKeys = new Set();
  return rows.map((row) => {
    if (row.skip) return row;
    const { importKey, fields, defaultedFields, warnings, ...summary } = row;
    const signature = getSignature(fields);
    if (seenKeys.has(importKey) || seenKeys.has(signature)) {
      return { ...summary, skip: { reason: "duplicateInFile" } };
    }
    seenKeys.add(importKey).add(signature);
    return row;
  });
}

/** Equivalent of `Map.groupBy`, which Node 20 lacks. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
