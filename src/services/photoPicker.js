import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { AppError } from "../../domain/AppError.js";
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PX,
  photoSchema,
} from "../../domain/images.js";

async function encodeJpeg(pickedUri, { convertHeif, deleteTemporaryFile }) {
  // Phones decode HEIF themselves.
  const uri = convertHeif ? await convertHeif(pickedUri) : pickedUri;
  // The decoded image is upright; the picker's own width and height may not be.
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > PHOTO_LONG_EDGE_PX) {
    const longEdge = image.width >= image.height ? "width" : "height";
    image.release();
    image = await context
      .resize({ [longEdge]: PHOTO_LONG_EDGE_PX })
      .renderAsync();
  }
  const options = {
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
    base64: true,
  };
  const { base64, uri: encodedUri } = await image.saveAsync(options);
  // Native bitmaps are otherwise kept until the next garbage collection.
  image.release();
  context.release();
  [pickedUri, uri, encodedUri].forEach((fileUri) =>
    deleteTemporaryFile(fileUri),
  );
  return base64;
}

/** Scales the picked file at `uri` and returns it as a base64 JPEG without metadata. */
export async function preparePhoto(uri, platform) {
  const base64 = await encodeJpeg(uri, platform).catch(() => {
    throw new AppError("refused", { reason: "photoUnreadable" });
  });
  if (!photoSchema.isValidSync(base64))
    throw new AppError("refused", { reason: "photoTooLarge" });
  return base64;
}

function listUris(result) {
  return (result?.assets ?? []).map((asset) => asset.uri);
}

/** Before Android 10, the camera needs the storage permission, which the app does not declare. */
export function isCameraSupported() {
  return Platform.OS !== "android" || Platform.Version >= 29;
}

export async function pickFromCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError("denied", { reason: "cameraDenied" });
  return launchCameraAsync({ mediaTypes: "images" }).then(listUris, () => {
    throw new AppError("failed", { reason: "cameraUnavailable" });
  });
}

/** The system's photo picker needs no permission. A browser ignores `selectionLimit`. */
export function pickFromGallery(selectionLimit) {
  const options = {
    mediaTypes: "images",
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
  };
  return launchImageLibraryAsync(options).then(listUris, () => {
    throw new AppError("refused", { reason: "photoUnreadable" });
  });
}

/** Returns what was picked while Android had stopped the app to make room for the camera. */
export async function recoverPendingPick() {
  return listUris(await getPendingResultAsync());
}
