import { reloadAppAsync } from "expo";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { AppError } from "../../domain/AppError.js";

let isPickerOpen = false;

function listUris(result) {
  return (result?.assets ?? []).map((asset) => asset.uri);
}

async function runPicker(launchPicker, options) {
  isPickerOpen = true;
  try {
    return listUris(await launchPicker({ mediaTypes: "images", ...options }));
  } finally {
    isPickerOpen = false;
  }
}

export async function pickFromCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError("denied", { reason: "cameraDenied" });
  return runPicker(launchCameraAsync).catch(() => {
    throw new AppError("failed", { reason: "cameraUnavailable" });
  });
}

/** The system's photo picker needs no permission. A browser ignores `selectionLimit`. */
export function pickFromGallery(selectionLimit) {
  const options = {
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
  };
  return runPicker(launchImageLibraryAsync, options).catch(() => {
    throw new AppError("refused", { reason: "photoUnreadable" });
  });
}

/** Returns what was picked while Android had stopped the app to make room for the camera. */
export async function recoverPendingPick() {
  return listUris(await getPendingResultAsync());
}

/**
 * Call when the app mounts. If Android recreated the activity behind an open picker,
 * expo-image-picker cancels every later request until the JavaScript runtime restarts.
 */
export function resetInterruptedPicker() {
  if (isPickerOpen)
    reloadAppAsync(
      "The activity was recreated while the image picker was open.",
    );
}
