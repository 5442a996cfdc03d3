/** Replaces spaces with U+00A0 around French punctuation, in clock times and before units. */
export function applyFrenchSpacing(text) {
  return text
    .replace(/ (?=[:;!?»€%])/g, "\u00a0")
    .replace(/(«|[nN]°) /g, "$1\u00a0")
    .replace(/(\d) h (?=\d\d)/g, "$1\u00a0h\u00a0")
    .replace(/(\d) (?=(h|m|km|\d{3})(?![\p{L}\d]))/gu, "$1\u00a0");
}
