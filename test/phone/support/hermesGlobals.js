// Removes the Intl members that Node has and Hermes lacks, so that a use of one fails here too.
const MISSING_INTL_MEMBERS = [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];

for (const name of MISSING_INTL_MEMBERS) delete Intl[name];
