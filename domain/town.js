import townSettings from "../town/town.json" with { type: "json" };

export const town = townSettings;

/** Returns the keys of a `town.json` list such as `newsCategories`. */
export function listKeys(entries) {
  return entries.map((entry) => entry.key);
}

/** Returns the label of `key`, or "" when the town has since removed that key. */
export function findLabel(entries, key, language) {
  return entries.find((entry) => entry.key === key)?.label[language] ?? "";
}
