import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has VoiceOver or TalkBack read `message` when it changes. Browsers rely on ARIA roles instead. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
