// Each edit takes the text and its selection `{start, end}`, and returns the new text.

function replaceRange(text, { start, end }, replacement) {
  return text.slice(0, start) + replacement + text.slice(end);
}

function escapeLabel(label) {
  return label.replace(/[[\]\\*_`<~]/g, "\\$&").replace(/\s+/g, " ");
}

/** Adds `prefix` to each selected line, or removes it if they all have it. */
export function toggleLinePrefix(text, selection, prefix) {
  const start = text.slice(0, selection.start).lastIndexOf("\n") + 1;
  const end = `${text}\n`.indexOf("\n", Math.min(selection.end, text.length));
  const lines = text.slice(start, end).split("\n");
  const hasPrefix = lines.every((line) => line.startsWith(prefix));
  const newLines = lines.map((line) =>
    hasPrefix ? line.slice(prefix.length) : prefix + line,
  );
  return replaceRange(text, { start, end }, newLines.join("\n"));
}

/** Markdown ignores markers that touch a space or span paragraphs, so each line's words are wrapped. */
export function applyBold(text, selection, placeholder) {
  const selectedText =
    text.slice(selection.start, selection.end) || placeholder;
  return replaceRange(
    text,
    selection,
    selectedText.replace(/\S(.*\S)?/g, "**$&**"),
  );
}

export function insertLink(text, selection, { label, url }) {
  const target = url.replace(/\(/g, "%28").replace(/\)/g, "%29");
  return replaceRange(text, selection, `[${escapeLabel(label)}](${target})`);
}

export function insertImage(text, { end }, { label, url }) {
  return replaceRange(
    text,
    { start: end, end },
    `\n\n![${escapeLabel(label)}](${url})\n\n`,
  );
}
