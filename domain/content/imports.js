import {
  buildBase64Schema,
  buildChoiceSchema,
  buildNumberSchema,
  daySchema,
  uuidSchema,
} from "../fieldSchemas.js";
import { listKeys, town } from "../town.js";
import { object } from "../validation.js";
import { GUIDE_CATEGORIES } from "./schemas.js";

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ITEMS = 5000;

/** What a CSV column can hold. `postcode` and `city` are appended to the address. */
export const COLUMN_FIELDS = [
  "name",
  "category",
  "description",
  "address",
  "postcode",
  "city",
  "phone",
  "email",
  "website",
  "hours",
  "lat",
  "lon",
  "coordinates",
];

// A call without `batchId` is a preview and writes nothing.
const importSchema = object({
  file: buildBase64Schema(MAX_IMPORT_BYTES, "fileTooLarge"),
  batchId: uuidSchema,
}).noUnknown();

export const calendarImportSchema = importSchema.shape({
  category: buildChoiceSchema(listKeys(town.eventCategories)).required(
    "categoryRequired",
  ),
  firstDay: daySchema.required(),
  lastDay: daySchema.required().test({
    message: "endBeforeStart",
    test: (lastDay, { parent }) =>
      !parent.firstDay || lastDay >= parent.firstDay,
  }),
});

const columnIndexSchema = buildNumberSchema({ min: 0, max: 999 }).integer();

/** `columns` maps a field to a column index. Without it, columns are matched by heading. */
export const directoryImportSchema = importSchema.shape({
  category: buildChoiceSchema(GUIDE_CATEGORIES).required("categoryRequired"),
  columns: object(
    Object.fromEntries(
      COLUMN_FIELDS.map((field) => [field, columnIndexSchema]),
    ),
  )
    .noUnknown()
    .nullable()
    .default(null),
});
