import { describe, test } from "node:test";
import { expect } from "expect";
import {
  buildSearchTokens,
  foldText,
  matchesTerms,
  pickSearchToken,
  splitSearchTerms,
} from "../../domain/search.js";
import { canonicalizeText, countCharacters } from "../../domain/text.js";
import { checkProperty, textArbitrary } from "./properties.js";

describe("stored text", () => {
  test("is trimmed and composed, with LF line ends", () => {
    expect(canonicalizeText(" e\u0301cole\r\nrue\rFoch\u00a0")).toBe(
      "école\nrue\nFoch",
    );
  });

  test("keeps a word processor's line break between two words", () => {
    expect(canonicalizeText("lundi\vmardi\fjeudi")).toBe("lundi\nmardi\njeudi");
  });

  test("is unchanged by a second pass", () => {
    checkProperty(textArbitrary.map(canonicalizeText), (text) => {
      expect(canonicalizeText(text)).toBe(text);
    });
  });

  test("is unchanged by UTF-8 encoding", () => {
    checkProperty(textArbitrary.map(canonicalizeText), (text) => {
      expect(Buffer.from(text).toString()).toBe(text);
    });
  });

  test("counts an emoji and a decomposed letter as one character each", () => {
    expect(countCharacters("🚧e\u0301")).toBe(2);
  });

  test("counts nothing in invisible text", () => {
    expect(countCharacters(" \u200b\0\ufeff\n")).toBe(0);
  });
});

describe("search", () => {
  test("folding removes case, accents, ligatures and punctuation", () => {
    expect(foldText("« L’Église du Sacré-CŒUR », Lætitia…")).toBe(
      "l eglise du sacre coeur laetitia",
    );
  });

  test("terms match word prefixes in any order", () => {
    expect(
      matchesTerms(foldText("École Jules-Ferry"), splitSearchTerms("FER éco")),
    ).toBe(true);
  });

  test("a term does not match inside a word", () => {
    expect(matchesTerms(foldText("Transport"), ["sport"])).toBe(false);
  });

  test("every typed prefix of a title picks one of its stored tokens", () => {
    const title = "Réaménagement de l’Hôtel-de-Ville";
    for (let length = 1; length <= title.length; length += 1)
      expect(buildSearchTokens(title)).toContain(
        pickSearchToken(title.slice(0, length)),
      );
  });

  test("punctuation alone gives no token", () => {
    expect(pickSearchToken(" ’-? ")).toBeUndefined();
  });
});
