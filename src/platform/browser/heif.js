const HEIF_SIGNATURE = /^ftyp(hei[cx]|mif1)$/;

/** Returns a URI that the browser can decode. Only Safari reads HEIF, the format of iPhone photos. */
export async function convertHeif(uri) {
  const file = await (await fetch(uri)).blob();
  if (!HEIF_SIGNATURE.test(await file.slice(4, 12).text())) return uri;

  // The decoder is large, so it is a separate bundle that loads on first use.
  const { default: decodeHeif } = await import("heic-decode");
  const { width, height, data } = await decodeHeif({
    buffer: new Uint8Array(await file.arrayBuffer()),
  });
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext("2d")
    .putImageData(new ImageData(data, width, height), 0, 0);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: "image/jpeg", quality: 1 }),
  );
}
