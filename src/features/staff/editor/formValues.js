// Converts between an item's fields and its form's values. They differ only in
// times: a form holds town days and clocks where an item holds instants.
import { repeatEvent } from "../../../../domain/content/events.js";
import { CONTENT_TYPES } from "../../../../domain/content/types.js";
import { findFieldErrors } from "../../../../domain/validation.js";
import { TIME_ADAPTERS } from "./timeAdapters.js";

function listPlainFields(contentType) {
  const timeFields = TIME_ADAPTERS[contentType]?.formFields ?? {};
  return Object.keys(CONTENT_TYPES[contentType].schema.fields).filter(
    (name) => !(name in timeFields),
  );
}

function collectFields(contentType, values, context) {
  return {
    ...Object.fromEntries(
      listPlainFields(contentType).map((name) => [name, values[name]]),
    ),
    ...TIME_ADAPTERS[contentType]?.buildFields(values, context),
  };
}

export function canRepeatEvent(event) {
  return !event?.batchId && event?.status !== "cancelled";
}

/** `item` is null for a new item. */
export function buildFormValues(contentType, item) {
  const defaults = CONTENT_TYPES[contentType].schema.getDefault();
  return {
    ...Object.fromEntries(
      listPlainFields(contentType).map((name) => [
        name,
        item?.[name] ?? defaults[name],
      ]),
    ),
    ...TIME_ADAPTERS[contentType]?.buildValues(item),
  };
}

export function findFormErrors(contentType, values) {
  const { schema } = CONTENT_TYPES[contentType];
  const adapter = TIME_ADAPTERS[contentType];
  const timeErrors = adapter ? findFieldErrors(adapter.schema, values) : {};
  if (Object.keys(timeErrors).length > 0) {
    const plainSchema = schema
      .pick(listPlainFields(contentType))
      .noUnknown(false);
    return { ...findFieldErrors(plainSchema, values), ...timeErrors };
  }

  const errors = findFieldErrors(
    schema,
    collectFields(contentType, values, {}),
  );
  return Object.fromEntries(
    Object.entries(errors).map(([name, error]) => [
      adapter?.formFields[name] ?? name,
      error,
    ]),
  );
}

/** Returns `{fields, repeats}` for valid `values`. `context` holds the stored `item` and the target `status`. */
export function parseFormValues(contentType, values, context) {
  const fields = CONTENT_TYPES[contentType].schema.cast(
    collectFields(contentType, values, context),
  );
  return {
    fields,
    repeats:
      values.frequency && canRepeatEvent(context.item)
        ? repeatEvent(fields, values).slice(1)
        : [],
  };
}
