// A Firestore `in` filter takes at most 30 values.
const SEARCHED_YEAR_COUNT = 30;
const TYPED_PREFIX = /^(?:r[eé]f(?:[eé]rence)?|n[o°º]|[r#:.\s])+/i;

export function buildReference(year, sequenceNumber) {
  return `R-${year}-${String(sequenceNumber).padStart(5, "0")}`;
}

/**
 * Returns the references that typed `text` can mean: one for "r-2027-42", one
 * per year back from `currentYear` for "42", none for anything else.
 */
export function listReferenceCandidates(text, currentYear) {
  const digitGroups = text
    .trim()
    .replace(TYPED_PREFIX, "")
    .replace(/[\s_./\u2010-\u2015-]+/g, " ")
    .trim();

  const match =
    /^(20\d\d) (\d{1,6})$/.exec(digitGroups) ??
    /^(20\d\d)(\d{5})$/.exec(digitGroups);
  if (match) return [buildReference(match[1], Number(match[2]))];

  if (!/^\d{1,6}$/.test(digitGroups)) return [];
  return Array.from({ length: SEARCHED_YEAR_COUNT }, (_, index) =>
    buildReference(currentYear - index, Number(digitGroups)),
  );
}
