import { GUIDE_CATEGORIES } from "../../../domain/content/schemas.js";
import {
  foldText,
  matchesTerms,
  splitSearchTerms,
} from "../../../domain/search.js";

const LINK_TARGETS = /\]\([^()\s]*\)/g;
const ELIDED_ARTICLES = /(^|\s)[ld]['’](?=\S)/gi;

// Folding 2,000 entries takes several frames, so each is folded once, when first needed.
const foldedTexts = new WeakMap();

/** Returns the `{name, details}` that a search scans. */
export function foldEntry(entry) {
  if (!foldedTexts.has(entry)) {
    // The second form finds "L’Église" when it is typed "leglise".
    const names = `${entry.name} ${entry.name.replace(/['’-]/g, "")}`;
    const description = entry.description?.replace(LINK_TARGETS, " ") ?? "";
    foldedTexts.set(entry, {
      name: foldText(names),
      details: foldText(`${description} ${entry.address ?? ""}`),
    });
  }
  return foldedTexts.get(entry);
}

export function sortByName(entries) {
  return entries
    .map((entry) => ({ entry, sortKey: foldText(entry.name) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

function findMatches(entries, terms) {
  const nameMatches = [];
  const detailMatches = [];
  for (const entry of entries) {
    const { name, details } = foldEntry(entry);
    const remainingTerms = terms.filter((term) => !matchesTerms(name, [term]));
    if (remainingTerms.length === 0) nameMatches.push(entry);
    else if (matchesTerms(details, remainingTerms)) detailMatches.push(entry);
  }
  return nameMatches.concat(detailMatches);
}

/** Returns the entries that have every word of `searchText`, by category, with name matches first. */
export function searchGuide(sortedEntries, searchText) {
  const terms = splitSearchTerms(searchText.replace(ELIDED_ARTICLES, " "));
  const matches =
    terms.length > 0 ? findMatches(sortedEntries, terms) : sortedEntries;
  return GUIDE_CATEGORIES.flatMap((category) =>
    matches.filter((entry) => entry.category === category),
  );
}
