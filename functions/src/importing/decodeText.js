import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { MAX_IMPORT_BYTES } from "../../../domain/content/imports.js";

const DETECTION_OPTIONS = {
  includeEncodings: ["utf-8", "cp1252", "utf-16"],
  maxBytes: MAX_IMPORT_BYTES,
};

/** Returns the text of `bytes`, or null for a binary file. */
export function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  return encoding && iconv.decode(bytes, encoding);
}
