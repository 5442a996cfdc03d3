import { GUIDE_CATEGORIES } from "../../../domain/content/schemas.js";
import {
  foldText,
  matchesTerms,
  splitSearchTerms,
} from "../../../domain/search.js";

const LINK_TARGETS = /\]\([^()\s]*\)/g;
const ELIDED_ARTICLES = /(^|\s)[ld]['’](?=\S)/gi;

function compareEntries(a, b) {
  const categoryOrder =
    GUIDE_CATEGORIES.indexOf(a.entry.category) -
    GUIDE_CATEGORIES.indexOf(b.entry.category);
  return categoryOrder || (a.sortKey < b.sortKey ? -1 : 1);
}

/** Folds and sorts `entries` once, so that a keystroke only scans strings. */
export function buildGuideIndex(entries) {
  return entries
    .map((entry) => ({
      entry,
      sortKey: foldText(entry.name),
      // The second form finds "L’Église" when it is typed "leglise".
      name: foldText(`${entry.name} ${entry.name.replace(/['’-]/g, "")}`),
      details: foldText(
        `${entry.description?.replace(LINK_TARGETS, " ") ?? ""} ${entry.address ?? ""}`,
      ),
    }))
    .sort(compareEntries);
}

/** Returns the entries that have every word of `searchText`, by category, with name matches first. */
export function searchGuide(index, searchText) {
  const terms = splitSearchTerms(searchText.replace(ELIDED_ARTICLES, " "));
  const nameMatches = [];
  const detailMatches = [];
  for (const { entry, name, details } of index) {
    const remainingTerms = terms.filter((term) => !matchesTerms(name, [term]));
    if (remainingTerms.length === 0) nameMatches.push(entry);
    else if (matchesTerms(details, remainingTerms)) detailMatches.push(entry);
  }
  const matches = [...nameMatches, ...detailMatches];
  return GUIDE_CATEGORIES.flatMap((category) =>
    matches.filter((entry) => entry.category === category),
  );
}
