import { compile } from "html-to-text";
import { canonicalizeText } from "../../../domain/text.js";

const HTML_TAG = /<\/(a|b|i|u|p|em|strong|span|div|li|td|h\d)>|<br ?\/?>/i;
const WEB_URL = /(https?:\/\/[\p{L}\d_./?=&%#~+:@,;!-]*[\p{L}\d/=_-])/u;
// An underscore between two letters or digits never starts an emphasis.
const INLINE_SYNTAX = /[\\`*[\]<~|]|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])/gi;

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    {
      selector: "a",
      options: { hideLinkHrefIfSameAsText: true, linkBrackets: ["(", ")"] },
    },
    { selector: "img", format: "skip" },
    { selector: "ul", options: { itemPrefix: "• " } },
  ],
});

function escapeMarkdownLine(line) {
  // split() puts the captured URLs at odd indexes. They become autolinks, which need no escapes.
  return line
    .trim()
    .split(WEB_URL)
    .map((part, index) =>
      index % 2 === 1 ? `<${part}>` : part.replace(INLINE_SYNTAX, "\\$&"),
    )
    .join("")
    .replace(/^[#>+=:-]/, "\\$&")
    .replace(/^(\d+)([.)])(?=\s|$)/, "$1\\$2");
}

/** Converts plain text or HTML to Markdown that renders as the same text. */
export function convertToMarkdown(source) {
  const text = HTML_TAG.test(source) ? convertHtmlToText(source) : source;
  return canonicalizeText(text)
    .split("\n")
    .map(escapeMarkdownLine)
    .join("\n")
    .replace(/\n{3,}/g, "\n\n");
}

export function collapseWhitespace(text) {
  return canonicalizeText(text).replace(/\s{2,}|[\t\n]/g, " ");
}

/** Joins the lines of a postal address with commas. */
export function joinAddressLines(text) {
  const lines = canonicalizeText(text).split(/,?\n/).map(collapseWhitespace);
  return lines.filter(Boolean).join(", ");
}
