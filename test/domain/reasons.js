import { findFieldErrors } from "../../domain/validation.js";

/** Reduces field errors to `{field: reason}`. */
export function extractReasons(fieldErrors) {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([field, { reason }]) => [field, reason]),
  );
}

export function findReasons(schema, input) {
  return extractReasons(findFieldErrors(schema, input));
}
