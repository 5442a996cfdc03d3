import pLimit from "p-limit";
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PX,
} from "../../../domain/images.js";
import { Refusal } from "../common/Refusal.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXELS = 25_000_000;
const QUALITY_STEP = 15;

// A Firestore document holds 1 MiB. Twenty thumbnails fit the 400 KB of a news page.
const FULL_SIZE = { longEdgePx: PHOTO_LONG_EDGE_PX, maxBytes: 1_000_000 };
const THUMBNAIL_SIZE = { longEdgePx: 360, maxBytes: 13_000 };

// Decoding dominates an instance's memory use, so few photos are decoded at once.
const limitDecoding = pLimit(3);

async function encodeSize(source, { longEdgePx, maxBytes }) {
  const resized = source.clone().resize(longEdgePx, longEdgePx, {
    fit: "inside",
    withoutEnlargement: true,
  });
  for (let quality = PHOTO_JPEG_QUALITY * 100; ; quality -= QUALITY_STEP) {
    const jpeg = await resized.jpeg({ quality }).toBuffer();
    if (jpeg.length <= maxBytes || quality <= QUALITY_STEP) return jpeg;
  }
}

/** Re-encodes a base64 JPEG as `{full, thumb}` buffers, upright and without metadata. */
export async function encodePhoto(base64) {
  const input = Buffer.from(base64, "base64");
  if (!input.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new Refusal("invalid-argument", "photoUnreadable");
  }

  const { default: sharp } = await import("sharp");
  const source = sharp(input, {
    autoOrient: true,
    failOn: "error",
    limitInputPixels: MAX_INPUT_PIXELS,
  });
  try {
    return await limitDecoding(async () => ({
      full: await encodeSize(source, FULL_SIZE),
      thumb: await encodeSize(source, THUMBNAIL_SIZE),
    }));
  } catch {
    throw new Refusal("invalid-argument", "photoUnreadable");
  }
}
