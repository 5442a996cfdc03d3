import { test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import { marked } from "marked";
import { convertToMarkdown } from "../../functions/src/importing/importedText.js";

/** Returns the text that `token` shows. Any formatting shows as its type in braces. */
function renderToken(token) {
  if (token.type === "br") return "\n";
  if (["text", "escape", "link"].includes(token.type)) return token.text;
  if (token.type === "paragraph") return token.tokens.map(renderToken).join("");
  return `{${token.type}}`;
}

function renderImportedText(text) {
  const tokens = marked.lexer(convertToMarkdown(text), {
    gfm: true,
    breaks: true,
  });
  return tokens.map(renderToken).join("");
}

const TEXTS = [
  "# 1 des ventes\n- 12 ans : gratuit\n2027. Une année\n===",
  "Tarif* ou *réduit*, <sur place>",
  "![Affiche](https://example.org/a.png)",
  "Voir https://example.org/_a_?b=1&c=2.",
];

for (const text of TEXTS) {
  test(`${JSON.stringify(text)} renders as typed`, () => {
    expect(renderImportedText(text)).toBe(text);
  });
}

test("any mix of Markdown punctuation renders as typed", () => {
  const line = fc
    .string({ unit: fc.constantFrom(..."ab1é \\`*_[]()<>~|#+=:-.!&;") })
    .map((text) => text.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(renderImportedText(lines.join("\n"))).toBe(lines.join("\n"));
    }),
    { seed: 2027, numRuns: 1000 },
  );
});

test("ordinary sentences get no escapes", () => {
  const text =
    "Pique-nique (gratuit) : jeux & danse ! Écrire à vie_locale@example.org.";
  expect(convertToMarkdown(text)).toBe(text);
});

test("HTML becomes text that keeps its link addresses", () => {
  const html =
    '<b>F&ecirc;te</b><br><a href="https://example.org/a">Réserver</a>';
  expect(renderImportedText(html)).toBe(
    "Fête\nRéserver (https://example.org/a)",
  );
});
