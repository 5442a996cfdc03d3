/** Returns the command-line arguments, which must be among `knownNames`, or all of those if there is none. */
export function readSelectedNames(knownNames) {
  const names = process.argv.slice(2);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName)
    throw new Error(
      `Unknown argument "${unknownName}": expected ${knownNames.join(", ")}.`,
    );
  return names.length > 0 ? names : knownNames;
}
