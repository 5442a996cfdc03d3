import { test } from "node:test";
import { expect } from "expect";
import { readCsv } from "./fixtures.js";

function readSingleCell(heading, cell) {
  return readCsv(`Nom;${heading}\nPiscine;"${cell.replaceAll('"', '""')}"`)
    .rows[0];
}

const PHONE = { phone: "02 61 91 00 01" };
const POSITION = { lat: 47.41, lon: -0.98 };

const CLEAN_CASES = [
  ["Téléphone", "261910001", PHONE],
  ["Téléphone", "261910001.0", PHONE],
  ["Téléphone", "33261910001", PHONE],
  ["Téléphone", "+33 (0)2 61 91 00 01", PHONE],
  ["Téléphone", "02/61/91/00/01", PHONE],
  ["Téléphone", '="0261910001"', PHONE],
  ["Téléphone", "N/A", { phone: null }],
  ["Code postal", "1000", { address: "01000" }],
  ["Courriel", "Piscine@Example.org", { email: "piscine@example.org" }],
  [
    "Site web",
    "example.org/eau et sport",
    { website: "https://example.org/eau%20et%20sport" },
  ],
  ["Catégorie", "Associations", { category: "association" }],
  ["GPS", "47.41, -0.98", POSITION],
  ["GPS", "47.41,-0.98", POSITION],
  ["GPS", "4,741E+01 ; -9,8E-01", POSITION],
  ["GPS", "47,41 ; -0,98", POSITION],
  ["GPS", "47,41, -0,98", POSITION],
  ["GPS", "47.41° N, 0.98° O", POSITION],
  ["GPS", "POINT (-0.98 47.41)", POSITION],
];

for (const [heading, cell, fields] of CLEAN_CASES) {
  test(`reads ${cell} under ${heading}`, () => {
    expect(readSingleCell(heading, cell)).toMatchObject({
      fields,
      warnings: [],
    });
  });
}

const WARNING_CASES = [
  ["Téléphone", "2,62E+08", "invalidPhone", { phone: null }],
  ["Téléphone", "02 61 91 00 01 / 02 61 91 00 02", "firstValueKept", PHONE],
  ["Courriel", "piscine@", "invalidEmail", { email: null }],
  ["Site web", "javascript:alert(1)", "invalidWebsite", { website: null }],
  [
    "Site web",
    "www.example.org et www.example.com",
    "firstValueKept",
    { website: "https://www.example.org" },
  ],
  ["GPS", "547800, 6703000", "invalidCoordinates", { lat: null }],
  ["GPS", "0, 0", "invalidCoordinates", { lat: null }],
  ["GPS", "47,41", "invalidCoordinates", { lat: null }],
  ["Latitude", "47,41", "invalidCoordinates", { lat: null }],
  [
    "Horaires",
    "01/01/2027|31/12/2027|09:00|12:00|||",
    "codedHours",
    { hours: null },
  ],
];

for (const [heading, value, reason, fields] of WARNING_CASES) {
  test(`keeps the row and warns about ${value} under ${heading}`, () => {
    expect(readSingleCell(heading, value)).toMatchObject({
      fields,
      warnings: [{ reason, value }],
    });
  });
}

test("reads decimal commas in two columns", () => {
  expect(
    readCsv("Nom;Lat;Lon\nPiscine;47,41;-0,98").rows[0].fields,
  ).toMatchObject(POSITION);
});

for (const street of ["2 rue Haute", "2 rue Haute, 37400 Clairvallon"]) {
  test(`the address ${street} ends with one postcode and city`, () => {
    const { rows } = readCsv(
      `Nom;Adresse;CP;Ville\nPiscine;${street};37400;Clairvallon`,
    );
    expect(rows[0].fields.address).toBe("2 rue Haute, 37400 Clairvallon");
  });
}
