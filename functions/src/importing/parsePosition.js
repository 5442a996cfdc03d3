const DECIMAL_DEGREES =
  /^([+-]?\d{0,3}(?:\.\d+)?(?:E[+-]?\d+)?) ?°? ?([NSEWO]?)$/i;

function parseDegrees(text) {
  const normalized = text.trim().replace(",", ".").replace("\u2212", "-");
  const [, digits, hemisphere] = DECIMAL_DEGREES.exec(normalized) ?? [];
  if (!digits) return NaN;
  // "O" is the French "ouest".
  return /[SWO]/i.test(hemisphere) ? -Math.abs(Number(digits)) : Number(digits);
}

/** Parses decimal degrees to `{lat, lon}`. Returns null when they are not a position. */
export function parsePosition(latitudeText = "", longitudeText = "") {
  const lat = parseDegrees(latitudeText);
  const lon = parseDegrees(longitudeText);
  // Geocoders write 0, 0 for an address that they did not find.
  if (lat === 0 && lon === 0) return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
