import { ValidationError } from "yup";

/** An invalid file in town/ or an invalid setting. Each of `problems` names its field. */
export class ConfigurationError extends Error {
  name = "ConfigurationError";

  constructor(source, problems) {
    super([`Invalid ${source}:`, ...problems].join("\n  - "));
  }
}

/** Throws a ConfigurationError that lists every violation of `schema`. Casts nothing. */
export function assertValid(schema, value, source) {
  try {
    schema.validateSync(value, { abortEarly: false, strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new ConfigurationError(source, error.errors);
  }
}
