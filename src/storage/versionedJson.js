// Every stored value is the JSON `{version, value}`. To change a format, raise
// FORMAT_VERSION and convert the earlier versions in readVersionedJson.
const FORMAT_VERSION = 1;

/** Returns the value under `key`, or undefined when it is absent, damaged or fails `isValid`. */
export function readVersionedJson(storage, key, isValid) {
  try {
    const { version, value } = JSON.parse(storage.getString(key));
    return version === FORMAT_VERSION && isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

export function writeVersionedJson(storage, key, value) {
  storage.set(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}
