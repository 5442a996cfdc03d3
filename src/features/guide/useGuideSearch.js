import { useEffect, useMemo } from "react";
import { splitIntoChunks } from "../../../domain/lists.js";
import { foldEntry, searchGuide, sortByName } from "./searchGuide.js";

const ENTRIES_PER_STEP = 50;
const STEP_INTERVAL_MS = 20;

/** Returns the `entries` that match `searchText`. They are folded in the background, ahead of the first keystroke. */
export function useGuideSearch(entries, searchText) {
  const sortedEntries = useMemo(() => sortByName(entries ?? []), [entries]);

  useEffect(() => {
    const chunks = splitIntoChunks(sortedEntries, ENTRIES_PER_STEP);
    const timer = setInterval(() => {
      if (chunks.length > 0) chunks.pop().forEach(foldEntry);
      else clearInterval(timer);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sortedEntries]);

  return useMemo(
    () => searchGuide(sortedEntries, searchText),
    [sortedEntries, searchText],
  );
}
