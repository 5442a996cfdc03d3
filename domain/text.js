// Text pasted from a word processor has vertical tabs and form feeds as line breaks.
const LINE_BREAKS = /\r\n|[\r\v\f]/g;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\ufeff]/g;
const UNPAIRED_SURROGATES = /[\ud800-\udfff]/gu;

/** Returns the stored form of typed text: NFC, LF line ends, trimmed, valid as UTF-8. */
export function canonicalizeText(text) {
  return text
    .replace(LINE_BREAKS, "\n")
    .replace(UNPAIRED_SURROGATES, "\ufffd")
    .replace(CONTROL_CHARACTERS, "")
    .normalize("NFC")
    .trim();
}

/** Counts the code points of the stored form. Length limits and counters use this. */
export function countCharacters(text) {
  return Array.from(canonicalizeText(text)).length;
}

export function capitalizeFirst(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
