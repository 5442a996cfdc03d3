import { describe, test } from "node:test";
import { expect } from "expect";
import { parse } from "csv-parse/sync";
import * as fc from "fast-check";
import { buildReportCsv } from "../../functions/src/reports/reportCsv.js";
import { checkProperty } from "../domain/properties.js";

const REPORT = {
  reference: "R-2028-00001",
  createdAt: Date.parse("2027-12-31T23:30Z"),
  closedAt: null,
  category: "lighting",
  status: "in_progress",
  serviceKey: "roads",
  description: "Lampadaire éteint",
  lat: 47.2,
  lon: -1.55,
  contactEmail: "nom@example.org",
  deviceId: "device-1",
};

// Like Excel, this ends a row at any unquoted line break.
function exportRows(fields) {
  return parse(buildReportCsv([{ ...REPORT, ...fields }]), {
    bom: true,
    columns: true,
    delimiter: ";",
    record_delimiter: ["\r\n", "\n", "\r"],
  });
}

describe("the reports' CSV", () => {
  test("starts with a byte order mark and the headings, even with no report", () => {
    expect(buildReportCsv([])).toMatch(/^\ufeffRéférence;.*\r\n$/);
  });

  test("is in French and town time, without the e-mail address or the device id", () => {
    expect(exportRows({}).map(Object.values)).toEqual([
      [
        "R-2028-00001",
        "01/01/2028 00:30",
        "Éclairage",
        "En cours",
        "Voirie",
        "Lampadaire éteint",
        "47,200000",
        "-1,550000",
        "",
      ],
    ]);
  });

  for (const prefix of "=+-@") {
    test(`a description that starts with ${prefix} stays text, and the longitude a number`, () => {
      const description = `${prefix}1+1 trou rue Foch`;
      expect(exportRows({ description })).toMatchObject([
        { Description: `'${description}`, Longitude: "-1,550000" },
      ]);
    });
  }

  test("a semicolon, quotes and a line break stay in one cell", () => {
    const description = 'Éclairage; "cassé"\nrue Foch';
    expect(exportRows({ description })).toMatchObject([
      { Description: description },
    ]);
  });

  test("any mix of separators stays in one cell", () => {
    checkProperty(
      fc.string({ unit: fc.constantFrom(...'é ;,"\n\t=') }),
      (text) => {
        const description = `Rue ${text}`;
        expect(exportRows({ description })).toMatchObject([
          { Description: description },
        ]);
      },
    );
  });
});
