import { test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import { CONTENT_TYPES } from "../../domain/content/types.js";
import { validateInput } from "../../domain/validation.js";
import english from "../../src/i18n/en/importReasons.json" with { type: "json" };
import french from "../../src/i18n/fr/importReasons.json" with { type: "json" };
import {
  calendarArbitrary,
  corruptFile,
  tableArbitrary,
} from "./arbitraries.js";
import {
  captureRefusal,
  importRows,
  planRows,
  readCalendarRows,
  readCsv,
} from "./fixtures.js";

const RUN_OPTIONS = { seed: 2027, numRuns: 500 };
const FORMATS = {
  events: { arbitrary: calendarArbitrary, readRows: readCalendarRows },
  guide: {
    arbitrary: tableArbitrary,
    readRows: (content) => readCsv(content).rows,
  },
};

function expectTranslation(section, { reason, ...parameters }) {
  for (const translations of [french, english]) {
    expect(translations[section]).toHaveProperty(reason);
    for (const [, name] of translations[section][reason].matchAll(/{{(\w+)/g)) {
      expect(parameters).toHaveProperty(name);
    }
  }
}

function expectValidPlan(contentType, rows) {
  const { schema } = CONTENT_TYPES[contentType];
  for (const { reason, parameters, warnings, fields } of planRows(
    contentType,
    rows,
    [],
  )) {
    for (const notice of [{ reason, ...parameters }, ...warnings])
      expectTranslation("importReasons", notice);
    if (fields)
      expect(validateInput(schema, fields)).toEqual({ value: fields });
  }
}

for (const [contentType, { arbitrary, readRows }] of Object.entries(FORMATS)) {
  test(`${contentType}: any bytes give valid rows or a translated refusal`, () => {
    const files = fc.oneof(fc.uint8Array(), {
      arbitrary: corruptFile(arbitrary),
      weight: 5,
    });
    const property = fc.property(files, (bytes) => {
      const refusal = captureRefusal(() =>
        expectValidPlan(contentType, readRows(bytes)),
      );
      if (refusal) expectTranslation("errors", refusal);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test(`${contentType}: a second import of a file writes nothing`, () => {
    const property = fc.property(arbitrary, arbitrary, (earlierFile, file) => {
      const earlierItems = importRows(contentType, readRows(earlierFile));
      const rows = readRows(file);
      const plan = planRows(
        contentType,
        rows,
        importRows(contentType, rows, earlierItems),
      );
      expect(plan.filter(({ action }) => action !== "skip")).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test(`${contentType}: a plan writes no document twice`, () => {
    const property = fc.property(arbitrary, arbitrary, (earlierFile, file) => {
      const items = importRows(contentType, readRows(earlierFile));
      const ids = planRows(contentType, readRows(file), items).flatMap(
        ({ id }) => id ?? [],
      );
      expect(ids).toEqual([...new Set(ids)]);
    });
    fc.assert(property, RUN_OPTIONS);
  });
}
