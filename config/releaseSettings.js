import { object } from "yup";
import { assertValid } from "./configurationError.js";
import { buildRegexSchema } from "./valueSchemas.js";

const releaseSettingsSchema = object({
  EXPO_PUBLIC_FIREBASE_API_KEY: buildRegexSchema(
    "the API key of a Firebase web app",
    /^[\w-]+$/,
  ),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: buildRegexSchema(
    'a Firebase project ID: 6 to 30 lower-case letters, digits or "-"',
    /^[a-z][a-z0-9-]{4,28}[a-z0-9]$/,
  ),
  EXPO_PUBLIC_FUNCTIONS_URL: buildRegexSchema(
    "an https URL with no query or trailing slash",
    /^https:\/(\/[^\s/?#]+)+$/,
  ),
});

/** Throws a ConfigurationError that names each Firebase setting that is missing or malformed. */
export function assertReleaseSettings(environment) {
  assertValid(
    releaseSettingsSchema,
    { ...environment },
    "settings (.env or the environment)",
  );
}
