import axios from "axios";
import { useFonts } from "expo-font";
import {
  getPendingResultAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import {
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
} from "expo-notifications";
import { Dimensions, Linking, Platform, View } from "react-native";

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export const PERMISSIONS = {
  granted: { status: "granted", granted: true, canAskAgain: true },
  denied: { status: "denied", granted: false, canAskAgain: false },
  undetermined: { status: "undetermined", granted: false, canAskAgain: true },
};

const MEASURED_VIEW_HEIGHT = 60;

export function applyNativeDefaults() {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  // FlashList renders no row in a view without a size.
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, 0, WINDOW.width, MEASURED_VIEW_HEIGHT),
  );
  jest
    .spyOn(Platform, "Version", "get")
    .mockReturnValue(Platform.OS === "android" ? 35 : "18.0");
  axios.head.mockResolvedValue({ headers: { "content-type": "text/html" } });
  Linking.openURL.mockResolvedValue();
  useFonts.mockReturnValue([true, null]);

  getPendingResultAsync.mockResolvedValue(null);
  requestCameraPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  getForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);
  requestForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);

  getPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
  getLastNotificationResponse.mockReturnValue(null);
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
}
