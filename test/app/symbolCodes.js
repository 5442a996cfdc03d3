function combineParts(prefixes, suffixes) {
  return prefixes.flatMap((prefix) =>
    suffixes.map((suffix) => prefix + suffix),
  );
}

const precipitations = combineParts(
  ["light", "", "heavy"],
  ["rain", "sleet", "snow"],
);

// The format spells two of these codes with an extra "s".
const showers = combineParts(precipitations, [
  "showers",
  "showersandthunder",
]).map((code) =>
  code.replace(/^light(?=(sleet|snow)showersandthunder)/, "lights"),
);

/** The 83 symbol codes of Locationforecast 2.0. */
export const SYMBOL_CODES = [
  "cloudy",
  "fog",
  ...combineParts(precipitations, ["", "andthunder"]),
  ...combineParts(
    ["clearsky", "fair", "partlycloudy", ...showers],
    ["_day", "_night", "_polartwilight"],
  ),
];
