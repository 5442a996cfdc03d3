import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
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
  deleteTemporaryFile(uri);
  deleteTemporaryFile(encodedUri);
  return base64;
}

/** Returns the picked file at `uri` as a scaled base64 JPEG without metadata, and deletes the picker's copy. */
export async function preparePhoto(uri, platform) {
  const base64 = await encodeJpeg(uri, platform)
    .catch(() => {
      throw new AppError("refused", { reason: "photoUnreadable" });
    })
    .finally(() => platform.deleteTemporaryFile(uri));
  if (!photoSchema.isValidSync(base64))
    throw new AppError("refused", { reason: "photoTooLarge" });
  return base64;
}
