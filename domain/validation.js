import { setLocale, ValidationError } from "yup";

// Every message is a reason key, which the app translates as `errors.<reason>`.
setLocale({
  mixed: {
    default: "invalid",
    required: "required",
    defined: "required",
    notNull: "required",
    notType: "invalid",
    oneOf: "invalid",
  },
  string: { matches: "invalid", max: "tooLong" },
  number: { min: "outOfRange", max: "outOfRange", integer: "notInteger" },
  array: { max: "tooMany" },
  object: { noUnknown: "unknownField" },
});

// Schemas import the builders from here, so that setLocale has run before them.
export { array, boolean, number, object, string } from "yup";

/**
 * Casts and validates `input`.
 * Returns `{value}`, or `{errors}` as a list of `{field, reason, min, max}`.
 */
export function validateInput(schema, input) {
  try {
    const options = { abortEarly: false, stripUnknown: false };
    return { value: schema.required().validateSync(input, options) };
  } catch (error) {
    // yup's casts throw TypeError on values such as {toString: 1}.
    if (error instanceof TypeError)
      return { errors: [{ field: "", reason: "invalid" }] };
    if (!ValidationError.isError(error)) throw error;
    return {
      errors: error.inner.map(({ path, message, params }) => ({
        field: path ?? "",
        reason: message,
        min: params.min,
        max: params.max,
      })),
    };
  }
}

/** Returns the first error of each field, keyed by field name as Formik expects. */
export function findFieldErrors(schema, input) {
  const { errors = [] } = validateInput(schema, input);
  const fieldErrors = {};
  for (const error of errors) fieldErrors[error.field] ??= error;
  return fieldErrors;
}
