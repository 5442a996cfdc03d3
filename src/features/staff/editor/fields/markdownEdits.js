// Each edit takes the text and its selection `{start, end}`, and returns the new text.

const LINE_TEXT = /\S.*/g;
const LINE_PREFIX = /^(#{1,6}|[-*+]) /;
const BOLD_SPAN = /^\*\*[^*\s]([^*\n]*[^*\s])?\*\*$/;

function replaceRange(text, { start, end }, replacement) {
  return text.slice(0, start) + replacement + text.slice(end);
}

function escapeLabel(label) {
  return label.replace(/[[\]\\*_`<~]/g, "\\$&").replace(/\s+/g, " ");
}

/** Extends a selection to whole lines. A final selected line break does not add the next line. */
function getLineRange(text, { start, end }) {
  const lastIndex = Math.min(Math.max(start, end - 1), text.length);
  return {
    start: text.slice(0, start).lastIndexOf("\n") + 1,
    end: `${text}\n`.indexOf("\n", lastIndex),
  };
}

/** Sets `prefix` on each selected line that has text, or removes it if they all have it. */
export function toggleLinePrefix(text, selection, prefix) {
  const range = getLineRange(text, selection);
  const selectedText = text.slice(range.start, range.end);
  const lines = selectedText.match(LINE_TEXT);
  if (!lines) return replaceRange(text, range, selectedText + prefix);

  const hasPrefix = lines.every((line) => line.startsWith(prefix));
  return replaceRange(
    text,
    range,
    selectedText.replace(LINE_TEXT, (line) =>
      hasPrefix
        ? line.slice(prefix.length)
        : prefix + line.replace(LINE_PREFIX, ""),
    ),
  );
}

function wrapLineInBold(line) {
  const prefix = line.match(LINE_PREFIX)?.[0] ?? "";
  return prefix + line.slice(prefix.length).replace(/\S(.*\S)?/, "**$&**");
}

/**
 * Makes the selection bold, or plain if it is already bold. Markdown ignores
 * markers that touch a space or span paragraphs, so each line's words are wrapped.
 */
export function applyBold(text, { start, end }, placeholder) {
  const isBetweenMarkers =
    start >= 2 && BOLD_SPAN.test(text.slice(start - 2, end + 2));
  const range = isBetweenMarkers
    ? { start: start - 2, end: end + 2 }
    : { start, end };
  const selectedText = text.slice(range.start, range.end) || placeholder;
  const plainText = selectedText.replace(/\*\*/g, "");
  return replaceRange(
    text,
    range,
    BOLD_SPAN.test(selectedText)
      ? plainText
      : plainText.replace(LINE_TEXT, wrapLineInBold),
  );
}

export function insertLink(text, { start, end }, { label, url }) {
  const target = url.replace(/\(/g, "%28").replace(/\)/g, "%29");
  // An unescaped "!" before a link would make it an image.
  const precedingText = text.slice(0, start).replace(/\\?!$/, "\\!");
  return `${precedingText}[${escapeLabel(label)}](${target})${text.slice(end)}`;
}

export function insertImage(text, { end }, { label, url }) {
  return replaceRange(
    text,
    { start: end, end },
    `\n\n![${escapeLabel(label)}](${url})\n\n`,
  );
}
