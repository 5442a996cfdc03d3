import { array, number } from "yup";
import {
  buildObjectSchema,
  buildRegexSchema,
  calendarDateSchema,
  colorSchema,
  emailSchema,
  httpsOriginSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
  textSchema,
  timeZoneSchema,
  webUrlSchema,
} from "./valueSchemas.js";

const MAX_ALERT_TOPICS = 20;
// Repeats REPLY_LENGTH.max, whose module loads town.json and replaces yup's messages.
const MAX_REPLY_LENGTH = 1000;

const translationsSchema = buildObjectSchema({
  fr: textSchema,
  en: textSchema,
});

const keySchema = buildRegexSchema(
  'a lower-case letter, then at most 39 letters, digits, "-" or "_"',
  /^[a-z][\w-]{0,39}$/,
);

/** Schema of an array of `entryFields` objects in which no value of `uniqueField` repeats. */
function buildListSchema(entryFields, uniqueField) {
  return array(buildObjectSchema(entryFields))
    .required()
    .test("unique", (entries, { path, createError }) => {
      const values = entries.map((entry) => entry?.[uniqueField]);
      const duplicateIndex = values.findIndex(
        (value, index) => value && values.indexOf(value) !== index,
      );
      return (
        duplicateIndex === -1 ||
        createError({
          message: `${path}[${duplicateIndex}].${uniqueField} must be unique, but "${values[duplicateIndex]}" is repeated`,
        })
      );
    });
}

function buildLabelledListSchema(key = keySchema) {
  return buildListSchema({ key, label: translationsSchema }, "key").min(1);
}

const alertTopicsSchema = buildLabelledListSchema(
  keySchema.notOneOf(
    ["report"],
    ({ path }) => `${path} must not be "report", the topic of report updates`,
  ),
)
  .max(MAX_ALERT_TOPICS)
  .test({
    name: "emergency",
    message: ({ path }) => `${path} must have a topic with the key "emergency"`,
    test: (topics) => topics.some((topic) => topic?.key === "emergency"),
  });

const appSchema = buildObjectSchema({
  name: textSchema.max(30),
  scheme: buildRegexSchema(
    'a custom URL scheme in lower case, such as "ma-ville"',
    /^(?!https?$)[a-z][a-z0-9+.-]*$/,
  ),
  iosBundleId: buildRegexSchema(
    'a reverse-DNS name of letters, digits and "-", such as "fr.ma-ville.app"',
    /^[a-z][a-z0-9-]*(\.[a-z0-9-]+)+$/i,
  ),
  androidPackage: buildRegexSchema(
    'a reverse-DNS name of letters, digits and "_", such as "fr.ma_ville.app"',
    /^[a-z]\w*(\.[a-z]\w*)+$/i,
  ),
});

const legalSchema = buildObjectSchema({
  publisher: textSchema,
  siret: buildRegexSchema("14 digits", /^\d( ?\d){13}$/),
  publicationDirector: textSchema,
  host: textSchema,
  dataProtectionEmail: emailSchema,
  accessibilityAudit: buildObjectSchema({
    date: calendarDateSchema,
    auditor: textSchema,
    compliancePercent: number().required().min(0).max(100),
  }).nullable(),
});

export const townSchema = buildObjectSchema({
  name: textSchema,
  app: appSchema,
  color: colorSchema,
  timeZone: timeZoneSchema,
  centre: buildObjectSchema({ lat: latitudeSchema, lon: longitudeSchema }),
  townHall: buildObjectSchema({
    lat: latitudeSchema,
    lon: longitudeSchema,
    address: textSchema,
    email: emailSchema,
    phone: phoneSchema,
    hours: translationsSchema,
  }),
  publicUrl: httpsOriginSchema.nullable(),
  weatherCredit: buildObjectSchema({ name: textSchema, url: webUrlSchema }),
  newsCategories: buildLabelledListSchema(),
  eventCategories: buildLabelledListSchema(),
  alertTopics: alertTopicsSchema,
  services: buildLabelledListSchema(),
  replyTemplates: buildListSchema(
    { title: textSchema, text: textSchema.max(MAX_REPLY_LENGTH) },
    "title",
  ),
  legal: legalSchema,
  retention: buildObjectSchema({
    closedReportMonths: number().integer().min(1).max(120),
  }).optional(),
});
