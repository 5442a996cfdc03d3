import { useEffect } from "react";
import { usePlatform } from "./useServices.js";

/** Has the screen reader speak `message` when it or `repeatKey` changes. Browsers rely on ARIA roles instead. */
export function useAnnouncement(message, repeatKey) {
  const { announceMessage } = usePlatform();
  useEffect(() => {
    if (message) announceMessage?.(message);
  }, [announceMessage, message, repeatKey]);
}
