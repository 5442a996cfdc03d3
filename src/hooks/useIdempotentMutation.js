import { randomUUID } from "expo-crypto";
import { useRef } from "react";

/**
 * Wraps a mutation's `trigger`, adding an `id` to its input. The same input keeps
 * its id until it succeeds, so a retry after a lost answer is applied only once.
 */
export function useIdempotentMutation(trigger) {
  const idsByInput = useRef(new Map());

  return async (input) => {
    const ids = idsByInput.current;
    const inputKey = JSON.stringify(input);
    if (!ids.has(inputKey)) ids.set(inputKey, randomUUID());
    const result = await trigger({ ...input, id: ids.get(inputKey) });
    if (!result.error) ids.delete(inputKey);
    return result;
  };
}
