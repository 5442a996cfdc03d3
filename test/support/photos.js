import { randomBytes } from "node:crypto";
import sharp from "sharp";

export const PDF_BYTES = Buffer.from("%PDF-1.7\n1 0 obj <<>> endobj\n%%EOF");

function createCanvas(width, height, background) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createJpeg() {
  return createCanvas(640, 480, "teal").jpeg().toBuffer();
}

export async function createBase64Jpeg() {
  return (await createJpeg()).toString("base64");
}

/** A 4000×3000 JPEG with orientation 6 and a GPS tag. Upright, its top half is red. */
export function createCameraJpeg() {
  return createCanvas(2000, 3000, "red")
    .extend({ right: 2000, background: "blue" })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "47/1 24/1 43/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** The least compressible photo that the app can send. */
export function createNoiseJpeg() {
  const raw = { width: 1600, height: 1600, channels: 3 };
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 80 })
    .toBuffer();
}

export const UPRIGHT_CAMERA_PHOTO = {
  width: 1200,
  height: 1600,
  hasExif: false,
  isTopRightRed: true,
};

/** Returns what UPRIGHT_CAMERA_PHOTO describes, for the image bytes `jpeg`. */
export async function inspectPhoto(jpeg) {
  const { width, height, exif } = await sharp(jpeg).metadata();
  const [red] = await sharp(jpeg)
    .extract({ left: width - 10, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { width, height, hasExif: Boolean(exif), isTopRightRed: red > 200 };
}
