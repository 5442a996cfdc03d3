import { COLUMN_FIELDS } from "../../../domain/content/imports.js";
import { guideEntrySchema } from "../../../domain/content/schemas.js";
import { Refusal } from "../common/Refusal.js";
import { decodeText } from "./decodeText.js";
import { matchColumns } from "./directory/matchColumns.js";
import { parseTable } from "./directory/parseTable.js";
import { isKnownCategory, readCells } from "./directory/readCells.js";
import { getEntrySignature } from "./identity.js";
import { collapseWhitespace } from "./importedText.js";
import {
  buildLabel,
  hashValues,
  skipDuplicates,
  validateFields,
} from "./rows.js";

// iCalendar, vCard, HTML, XML, JSON and RTF.
const OTHER_TEXT_FORMAT = /^\s*(BEGIN:V|<[?!a-z]|\[\s*\{|\{\s*["\\])/i;
const MISSING_VALUE = /^(-+|#?N\/A|NA|NaN|null|néant)$/i;
// Exporters write ="01000" or '01000 to keep a leading zero.
const TEXT_MARKER = /^="(.*)"$|^'([+\d][\d .]*)$/;

function getCellText(cells, index) {
  const cell = (cells[index] ?? "").replace(TEXT_MARKER, "$1$2");
  return MISSING_VALUE.test(cell) ? "" : cell;
}

// Open data often has a "Type" column whose values are not guide categories.
function guessColumns({ headings, records }) {
  const columns = matchColumns(headings);
  const hasCategories = records.some(({ cells }) =>
    isKnownCategory(cells[columns.category]),
  );
  return hasCategories ? columns : { ...columns, category: null };
}

function findSkipReason(cells, name, headings) {
  if (cells.slice(headings.length).some(Boolean)) return "tooManyCells";
  if (headings.every((heading, index) => heading === cells[index]))
    return "repeatedHeader";
  return name ? null : "missingName";
}

function buildEntryRow(
  { cells, lineNumber },
  { headings, columns, category, truncatedLine },
) {
  const cellsByField = Object.fromEntries(
    COLUMN_FIELDS.map((field) => [field, getCellText(cells, columns[field])]),
  );
  const name = collapseWhitespace(cellsByField.name);
  const label = buildLabel(name || collapseWhitespace(cells.find(Boolean)));
  const reason = findSkipReason(cells, name, headings);
  if (reason) return { label, lineNumber, skip: { reason } };

  const { values, warnings: cellWarnings } = readCells(cellsByField);
  const { fields, warnings, skip } = validateFields(guideEntrySchema, {
    name,
    category,
    ...values,
  });
  if (skip) return { label, lineNumber, skip };
  if (lineNumber === truncatedLine) warnings.push({ reason: "incompleteRow" });
  return {
    label,
    lineNumber,
    importKey: hashValues("guide", getEntrySignature(fields)),
    fields,
    defaultedFields: values.category ? [] : ["category"],
    warnings: [...cellWarnings, ...warnings],
  };
}

/** Returns the line of the last record if it alone lacks cells, as in a cut download. */
function findTruncatedLine({ headings, records }) {
  const firstShortRecord = records.find(
    ({ cells }) => cells.length < headings.length,
  );
  return firstShortRecord === records.at(-1)
    ? firstShortRecord.lineNumber
    : null;
}

function findExample(records, index) {
  const cell = records.find(({ cells }) => cells[index])?.cells[index] ?? "";
  return buildLabel(collapseWhitespace(cell));
}

/**
 * Reads a CSV file into one row for each non-empty record. `columns` maps a field to a
 * column index; when it is null, columns are matched by heading. Without a name column
 * there are no rows. Throws Refusal.
 */
export function readDirectory(bytes, { category, columns: chosenColumns }) {
  const text = decodeText(bytes);
  if (text === null || OTHER_TEXT_FORMAT.test(text)) {
    throw new Refusal("invalid-argument", "notCsv");
  }
  const { headings, records } = parseTable(text);
  const columns = chosenColumns
    ? Object.fromEntries(
        COLUMN_FIELDS.map((field) => [field, chosenColumns[field] ?? null]),
      )
    : guessColumns({ headings, records });
  const truncatedLine = findTruncatedLine({ headings, records });
  const context = { headings, columns, category, truncatedLine };
  const rows =
    columns.name === null
      ? []
      : records.map((record) => buildEntryRow(record, context));

  return {
    rows: skipDuplicates(rows, getEntrySignature),
    headings: headings.map((heading) =>
      buildLabel(collapseWhitespace(heading)),
    ),
    examples: headings.map((_, index) => findExample(records, index)),
    columns,
  };
}
