import { test } from "node:test";
import { expect } from "expect";
import { importRows, planRows, readCsv } from "./fixtures.js";

function readEntryRows(lines) {
  return readCsv(["Nom;Adresse;GPS", ...lines].join("\n")).rows;
}

const MATCH_CASES = [
  [
    "a homonym at another address is new",
    ["École;3 rue Haute"],
    "École;13 rue Haute",
    "new",
  ],
  [
    "a distant homonym without an address is new",
    ["Fontaine;;47.41, 0.98"],
    "Fontaine;;47.42, 0.98",
    "new",
  ],
  [
    "a name that fits two entries is new",
    ["École;rue Haute", "École;rue Basse"],
    "École;",
    "new",
  ],
  [
    "case and punctuation do not prevent a match",
    ["ECOLE;3, rue haute"],
    "École;3 rue Haute",
    "changed",
  ],
  [
    "a corrected position updates its entry",
    ["École;rue Haute;47.41, 0.98"],
    "École;rue Haute;47.42, 0.98",
    "changed",
  ],
  [
    "a fuller address updates its entry",
    ["École;3 rue Haute"],
    "École;3 rue Haute, Clairvallon",
    "changed",
  ],
  [
    "a partial address changes nothing",
    ["École;3 rue Haute, Clairvallon"],
    "École;3 rue Haute",
    "unchanged",
  ],
  [
    "an empty cell blanks nothing",
    ["École;3 rue Haute;47.41, 0.98"],
    "École;;",
    "unchanged",
  ],
];

for (const [name, storedLines, line, reason] of MATCH_CASES) {
  test(name, () => {
    const items = importRows("guide", readEntryRows(storedLines));
    expect(planRows("guide", readEntryRows([line]), items)).toMatchObject([
      { reason },
    ]);
  });
}

test("the default category does not replace the one that an editor set", () => {
  const rows = readEntryRows(["École;3 rue Haute"]);
  const item = { ...importRows("guide", rows)[0], category: "service" };
  expect(planRows("guide", rows, [item])).toMatchObject([
    { reason: "unchanged" },
  ]);
});

test("an imported entry that an editor renamed is still matched", () => {
  const rows = readEntryRows(["École;3 rue Haute"]);
  const item = { ...importRows("guide", rows)[0], name: "École des Tilleuls" };
  expect(planRows("guide", rows, [item])).toMatchObject([
    { id: item.id, reason: "renamed" },
  ]);
});
