const MAX_TOKEN_LENGTH = 6;

/** Lowercases `text`, removes accents and ligatures, and reduces punctuation to single spaces. */
export function foldText(text) {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae")
    .replace(/[\s!-/:-@[-`{-~«»´·\u02bc\u2010-\u2027]+/g, " ")
    .trim();
}

export function splitSearchTerms(text) {
  return foldText(text).split(" ").filter(Boolean);
}

/** Tests whether each of `terms` is the prefix of a word in `foldedText`. */
export function matchesTerms(foldedText, terms) {
  return terms.every(
    (term) => foldedText.startsWith(term) || foldedText.includes(` ${term}`),
  );
}

/** Returns the word prefixes that a Firestore `array-contains` query searches. */
export function buildSearchTokens(text) {
  const prefixes = splitSearchTerms(text).flatMap((word) => {
    const characters = Array.from(word).slice(0, MAX_TOKEN_LENGTH);
    return characters.map((_, index) =>
      characters.slice(0, index + 1).join(""),
    );
  });
  return [...new Set(prefixes)];
}

/** Returns the most selective token of `searchText`, or undefined when it has no word. */
export function pickSearchToken(searchText) {
  return buildSearchTokens(searchText).sort((a, b) => b.length - a.length)[0];
}
