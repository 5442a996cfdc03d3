import { test } from "node:test";
import { expect } from "expect";
import { captureRefusal, readCsv } from "./fixtures.js";

const TABLE = "Nom;Description\nCœur de l’été;5 €\nPiscine;Bassin\n";
const EXPECTED_ROWS = [
  { fields: { name: "Cœur de l’été", description: "5 €" }, warnings: [] },
  { fields: { name: "Piscine", description: "Bassin" }, warnings: [] },
];

const FORMAT_CASES = {
  "UTF-8": TABLE,
  "UTF-8 with a BOM": `\ufeff${TABLE}`,
  "UTF-16LE": Buffer.from(`\ufeff${TABLE}`, "utf16le"),
  "UTF-16BE": Buffer.from(`\ufeff${TABLE}`, "utf16le").swap16(),
  "Windows-1252": Buffer.from(
    "Nom;Description\nC\x9cur de l\x92\xe9t\xe9;5 \x80\nPiscine;Bassin\n",
    "latin1",
  ),
  commas: TABLE.replaceAll(";", ","),
  tabs: TABLE.replaceAll(";", "\t"),
  "CRLF line ends": TABLE.replaceAll("\n", "\r\n"),
  "quoted cells": TABLE.replace(/[^;\n]+/g, '"$&"'),
  "a sep= line": `sep=;\r\n${TABLE}`,
  "a title above the header": `Associations\nExporté le;8 janvier, 10 h\n\n${TABLE}`,
  "empty rows": TABLE.replaceAll("\n", "\n;\n\n"),
  "200,000 empty rows at the end": TABLE + ";\n".repeat(200_000),
};

for (const [name, content] of Object.entries(FORMAT_CASES)) {
  test(`reads ${name}`, () => {
    expect(readCsv(content).rows).toMatchObject(EXPECTED_ROWS);
  });
}

const HEADING_CASES = [
  [
    "NOM_COMMUNE;Nom de l’association;N° de téléphone;Adresse e-mail",
    { city: 0, name: 1, phone: 2, email: 3, address: null },
  ],
  [
    "Name;Street address;ZipCode;Opening hours;Website",
    { name: 0, address: 1, postcode: 2, hours: 3, website: 4 },
  ],
  [
    "Nom du président;titre;objet;X_LONG;Y_LAT",
    { name: 1, description: 2, lon: 3, lat: 4 },
  ],
  ["nom_usuel;geo_point_2d", { name: 0, coordinates: 1, lat: null }],
];

for (const [header, expectedColumns] of HEADING_CASES) {
  test(`matches the headings ${header}`, () => {
    expect(readCsv(`${header}\na;b`).columns).toMatchObject(expectedColumns);
  });
}

test("a Type column without any guide category is not matched", () => {
  expect(readCsv("Nom;Type\nLes Tilleuls;Square").columns.category).toBeNull();
});

test("without a name column, returns the headings and examples but no rows", () => {
  expect(readCsv("Qui;Où\nPiscine;\nStade;Rue Basse")).toMatchObject({
    rows: [],
    headings: ["Qui", "Où"],
    examples: ["Piscine", "Rue Basse"],
    columns: { name: null },
  });
});

test("the editor's columns replace the match by heading", () => {
  const { rows } = readCsv(TABLE, { columns: { name: 1 } });
  expect(rows[1].fields).toMatchObject({ name: "Bassin", description: null });
});

test("a table without a header keeps its first row", () => {
  const { rows } = readCsv("Piscine;02 61 91 00 01\nStade;02 61 91 00 02", {
    columns: { name: 0 },
  });
  expect(rows.map((row) => row.label)).toEqual(["Piscine", "Stade"]);
});

test("a single column is not split at its commas", () => {
  expect(readCsv("Nom\nMairie, annexe").rows[0].fields.name).toBe(
    "Mairie, annexe",
  );
});

test("lineNumber is the row number that a spreadsheet shows", () => {
  const { rows } = readCsv(
    'Annuaire\n\nNom;Horaires\nPiscine;"Lundi\nMardi"\n;\nStade;',
  );
  expect(rows.map((row) => row.lineNumber)).toEqual([4, 6]);
});

test("warns when only the last row lacks cells", () => {
  expect(readCsv(`${TABLE}Sta`).rows[2].warnings).toEqual([
    { reason: "incompleteRow" },
  ]);
});

const SKIP_CASES = {
  missingName: ";Sans nom",
  duplicateInFile: "PISCINE;Bassin",
  repeatedHeader: "Nom;Description",
  tooManyCells: "Stade;Piste;Tribune",
};

for (const [reason, line] of Object.entries(SKIP_CASES)) {
  test(`skips a row as ${reason}`, () => {
    expect(readCsv(TABLE + line).rows).toMatchObject([
      ...EXPECTED_ROWS,
      { lineNumber: 4, skip: { reason } },
    ]);
  });
}

test("5,000 rows are accepted", () => {
  expect(readCsv(`Nom\n${"Stade\n".repeat(5000)}`).rows).toHaveLength(5000);
});

const REFUSAL_CASES = [
  ["an empty file", "", { reason: "emptyFile" }],
  ["a header alone", "Nom;Adresse\n", { reason: "emptyFile" }],
  [
    "an .xlsx file",
    "PK\x03\x04\x14\0\x06\0[Content_Types].xml",
    { reason: "notCsv" },
  ],
  [
    "an .xls file",
    Buffer.from("d0cf11e0a1b11ae100000000", "hex"),
    { reason: "notCsv" },
  ],
  ["a web page", "<!DOCTYPE html>\n<p>Erreur</p>", { reason: "notCsv" }],
  [
    "a file cut inside quotes",
    `${TABLE}Stade;"Pis`,
    { reason: "unclosedQuote", lineNumber: 4 },
  ],
  [
    "5,001 rows",
    `Nom\n${"Stade\n".repeat(5001)}`,
    { reason: "tooManyItems", max: 5000 },
  ],
];

for (const [name, content, expectedDetails] of REFUSAL_CASES) {
  test(`refuses ${name}`, () => {
    expect(captureRefusal(() => readCsv(content))).toEqual(expectedDetails);
  });
}
