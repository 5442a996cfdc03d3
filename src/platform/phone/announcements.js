import { AccessibilityInfo } from "react-native";

/** Without `queue`, VoiceOver cuts off the previous message. */
export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}
