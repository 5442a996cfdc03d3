import { CsvError, parse } from "csv-parse/sync";
import { MAX_IMPORT_ITEMS } from "../../../../domain/content/imports.js";
import { canonicalizeText } from "../../../../domain/text.js";
import { Refusal } from "../../common/Refusal.js";
import { buildLimitRefusal } from "../rows.js";
import { countKnownHeadings } from "./matchColumns.js";

const DELIMITERS = [";", "\t", ",", "|"];
const DELIMITER_HINT = /^"?sep=([;,\t|])"?[;,\t]*(?:\r\n|\r|\n)/i;
// A spreadsheet can write a million rows of delimiters below the table.
const TRAILING_EMPTY_ROWS = /([^\s;,][ \t;,]*)[\r\n][\s;,]*$/;
const SAMPLE_RECORD_COUNT = 30;
const SAMPLE_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 1000;
// Includes the rows that hold only delimiters, which are not items.
const MAX_RECORD_COUNT = 20 * MAX_IMPORT_ITEMS;
// An e-mail address, a web address, a phone number, a postcode or a street address.
const DATA_CELL = /\w@\w|^(https?:|www\.)|^\+?\d[\d .,]{4,}$|^\d+,? \p{L}+ /u;

/** Returns the non-empty records. `lineNumber` is the spreadsheet's row number. */
function parseRecords(text, options) {
  const records = [];
  try {
    parse(text, {
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      ...options,
      on_record(record, context) {
        const cells = record.slice(0, MAX_COLUMN_COUNT).map(canonicalizeText);
        const lineNumber = context.records + context.empty_lines;
        if (cells.some(Boolean)) records.push({ cells, lineNumber });
        if (
          records.length > MAX_IMPORT_ITEMS + SAMPLE_RECORD_COUNT ||
          context.records > MAX_RECORD_COUNT
        ) {
          throw buildLimitRefusal("tooManyItems");
        }
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const lineNumber = error.records + error.empty_lines + 1;
    throw new Refusal("invalid-argument", "unclosedQuote", { lineNumber });
  }
  return records;
}

function countFilledCells({ cells }) {
  return cells.filter(Boolean).length;
}

/** Returns the index of the first record of the table, below any title. */
function findTableStart(sample, knownCounts) {
  const maxKnownCount = Math.max(...knownCounts);
  const maxFilledCount = Math.max(...sample.map(countFilledCells));
  // A title or a value can match one heading by chance, but rarely two.
  if (maxKnownCount >= Math.min(2, maxFilledCount))
    return knownCounts.indexOf(maxKnownCount);
  return sample.findIndex(
    (record) => countFilledCells(record) > maxFilledCount / 2,
  );
}

function measureLayout(text, delimiter) {
  // The sample can end inside a quoted cell, which is not an error of the file.
  const sample = parseRecords(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    to: SAMPLE_RECORD_COUNT,
    skip_records_with_error: true,
  });
  const knownCounts = sample.map(({ cells }) => countKnownHeadings(cells));
  const startIndex = Math.max(0, findTableStart(sample, knownCounts));
  const isSplit = ({ cells }) => cells.length > 1;
  return {
    delimiter,
    startIndex,
    knownCount: knownCounts[startIndex] ?? 0,
    splitCount: sample.filter(isSplit).length,
  };
}

/**
 * Parses CSV `text` into `{headings, records}`. The headings of a table without
 * a header row are empty strings. Throws Refusal.
 */
export function parseTable(text) {
  const [hint = "", hintedDelimiter] = DELIMITER_HINT.exec(text) ?? [];
  const body = text.slice(hint.length).replace(TRAILING_EMPTY_ROWS, "$1");
  const [{ delimiter, startIndex, knownCount }] = (
    hint ? [hintedDelimiter] : DELIMITERS
  )
    .map((candidate) => measureLayout(body, candidate))
    .sort((a, b) => b.knownCount - a.knownCount || b.splitCount - a.splitCount);

  const table = parseRecords(body, { delimiter }).slice(startIndex);
  const firstCells = table[0]?.cells ?? [];
  const hasHeader =
    knownCount > 1 || !firstCells.some((cell) => DATA_CELL.test(cell));
  const records = hasHeader ? table.slice(1) : table;
  if (records.length === 0) throw new Refusal("invalid-argument", "emptyFile");
  if (records.length > MAX_IMPORT_ITEMS)
    throw buildLimitRefusal("tooManyItems");
  return {
    headings: hasHeader ? firstCells : firstCells.map(() => ""),
    records,
  };
}
