import { describe, test } from "node:test";
import { expect } from "expect";
import { marked } from "marked";
import { getExcerpt } from "../../src/features/content/excerpt.js";
import {
  applyBold,
  insertImage,
  insertLink,
  toggleLinePrefix,
} from "../../src/features/staff/editor/fields/markdownEdits.js";

const LINK = { label: "ici", url: "https://example.org" };
const LINK_HTML = '<a href="https://example.org">ici</a>';

/** Applies `edit` to the text between the two "|" of `markedText`, and returns HTML on one line. */
function renderEdit(edit, markedText, argument) {
  const selection = {
    start: markedText.indexOf("|"),
    end: markedText.lastIndexOf("|") - 1,
  };
  return marked
    .parse(edit(markedText.replaceAll("|", ""), selection, argument))
    .replace(/>\n/g, ">");
}

describe("headings and lists", () => {
  for (const [name, markedText, prefix, expected] of [
    [
      "the cursor's whole line becomes a heading",
      "a\nTi||tre\nb",
      "## ",
      "<p>a</p><h2>Titre</h2><p>b</p>",
    ],
    [
      "each selected line becomes an item",
      "|a\nb|",
      "- ",
      "<ul><li>a</li><li>b</li></ul>",
    ],
    ["a second use removes the prefix", "## Ti||tre", "## ", "<p>Titre</p>"],
    [
      "a selected line break does not include the next line",
      "|Titre\n|b",
      "## ",
      "<h2>Titre</h2><p>b</p>",
    ],
    ["a blank line gets no prefix", "|a\n\nb|", "## ", "<h2>a</h2><h2>b</h2>"],
    [
      "an existing item is not nested",
      "|- a\nb|",
      "- ",
      "<ul><li>a</li><li>b</li></ul>",
    ],
    ["a heading replaces a bullet", "- a||", "## ", "<h2>a</h2>"],
  ]) {
    test(name, () => {
      expect(renderEdit(toggleLinePrefix, markedText, prefix)).toBe(expected);
    });
  }

  test("the cursor's empty line gets the prefix", () => {
    expect(toggleLinePrefix("a\n", { start: 2, end: 2 }, "- ")).toBe("a\n- ");
  });
});

describe("bold", () => {
  for (const [name, markedText, expected] of [
    [
      "leaves selected spaces outside",
      "a| b |c",
      "<p>a <strong>b</strong> c</p>",
    ],
    [
      "inserts the placeholder at the cursor",
      "a ||",
      "<p>a <strong>gras</strong></p>",
    ],
    [
      "covers several paragraphs",
      "|a\n\nb|",
      "<p><strong>a</strong></p><p><strong>b</strong></p>",
    ],
    [
      "keeps a list",
      "|- a\n- b|",
      "<ul><li><strong>a</strong></li><li><strong>b</strong></li></ul>",
    ],
    ["keeps a heading", "|## a|", "<h2><strong>a</strong></h2>"],
    [
      "absorbs bold text in the selection",
      "|**a** b|",
      "<p><strong>a b</strong></p>",
    ],
    ["is removed from a bold word", "a **|b|** c", "<p>a b c</p>"],
    ["is removed with its selected markers", "a |**b**| c", "<p>a b c</p>"],
  ]) {
    test(name, () => {
      expect(renderEdit(applyBold, markedText, "gras")).toBe(expected);
    });
  }
});

describe("links and images", () => {
  test("a link replaces the selection", () => {
    expect(renderEdit(insertLink, "Voir |là|.", LINK)).toBe(
      `<p>Voir ${LINK_HTML}.</p>`,
    );
  });

  test("a link after an exclamation mark does not become an image", () => {
    expect(renderEdit(insertLink, "Venez !||", LINK)).toBe(
      `<p>Venez !${LINK_HTML}</p>`,
    );
  });

  test("a label stays plain text", () => {
    const label = "[PDF] *a* _b_ `c` ~d~ \\";
    expect(renderEdit(insertLink, "||", { ...LINK, label })).toBe(
      `<p><a href="${LINK.url}">${label}</a></p>`,
    );
  });

  test("a parenthesis does not end the address", () => {
    expect(
      renderEdit(insertLink, "||", { ...LINK, url: `${LINK.url}/a)b` }),
    ).toBe(`<p><a href="${LINK.url}/a%29b">ici</a></p>`);
  });

  test("an image gets its own paragraph and keeps the selected text", () => {
    expect(
      renderEdit(insertImage, "|a|b", { label: "Le parc", url: "image?id=1" }),
    ).toBe('<p>a</p><p><img src="image?id=1" alt="Le parc"></p><p>b</p>');
  });
});

describe("an excerpt", () => {
  for (const [name, markdown, expected] of [
    ["keeps a hard line break", "a\\\nb", "a\nb"],
    [
      "is the first paragraph without markup",
      "Un **grand** [bal](https://example.org).\n\nSuite",
      "Un grand bal.",
    ],
    [
      "skips a heading and an image",
      "## Titre\n\n![Parc](image?id=1)\n\nTexte",
      "Texte",
    ],
    [
      "keeps punctuation as typed",
      "L'eau & \"l'air\" < 5 \\*",
      "L'eau & \"l'air\" < 5 *",
    ],
    ["is empty for an image alone", "![Parc](image?id=1)", ""],
  ]) {
    test(name, () => {
      expect(getExcerpt(markdown)).toBe(expected);
    });
  }
});
