/** Returns an object with the keys of `object`, whose values are `convert(value, key)`. */
export function mapValues(object, convert) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convert(value, key)]),
  );
}
