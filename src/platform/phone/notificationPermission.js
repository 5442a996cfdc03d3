import { openSettings } from "expo-linking";
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-notifications";

// Android reports "denied" before the first prompt too; `canAskAgain` tells the two apart.
function readStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** Both functions resolve to "granted", "denied" or "undetermined". */
export const notificationPermission = {
  check: async () => readStatus(await getPermissionsAsync()),
  request: async () =>
    (await requestPermissionsAsync()).granted ? "granted" : "denied",
  openSettings,
};
