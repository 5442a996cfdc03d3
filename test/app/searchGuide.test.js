import { describe, test } from "node:test";
import { expect } from "expect";
import {
  sortByName,
  searchGuide,
} from "../../src/features/guide/searchGuide.js";

const index = sortByName([
  { name: "L’Église Saint-Martin", category: "place" },
  { name: "Cœur de ville", category: "association", address: "3 rue Foch" },
  { name: "Mairie annexe", category: "service" },
  {
    name: "Mairie",
    category: "service",
    description: `[Démarches](https://example.org/sport) ![Façade](image?id=${crypto.randomUUID()})`,
  },
  { name: "École Jules-Ferry", category: "service" },
  { name: "Cantine", category: "service", description: "Près de Jules-Ferry" },
]);

function findNames(searchText) {
  return searchGuide(index, searchText).map(({ name }) => name);
}

describe("the guide's search", () => {
  for (const [name, searchTexts] of Object.entries({
    "École Jules-Ferry": ["ecole", " ÉCO ", "ferry ecole", "l'ecole"],
    "Cœur de ville": ["coeur", "CŒUR", "ville foch"],
    "L’Église Saint-Martin": [
      "l'eglise",
      "l’église",
      "leglise",
      "eglise",
      "saint martin",
    ],
    Mairie: ["demarches"],
  })) {
    for (const searchText of searchTexts) {
      test(`"${searchText}" finds ${name}`, () => {
        expect(findNames(searchText)).toEqual([name]);
      });
    }
  }

  test("no text lists everything by category, then alphabetically", () => {
    expect(findNames(" ")).toEqual([
      "Cantine",
      "École Jules-Ferry",
      "Mairie",
      "Mairie annexe",
      "Cœur de ville",
      "L’Église Saint-Martin",
    ]);
  });

  test("a match in a name comes before a match in a description", () => {
    expect(findNames("ferry")).toEqual(["École Jules-Ferry", "Cantine"]);
  });

  test("every word must match", () => {
    expect(findNames("ecole foch")).toEqual([]);
  });

  test("link and image addresses are not searched", () => {
    expect([...findNames("sport"), ...findNames("image")]).toEqual([]);
  });
});
