import { Lexer } from "marked";

function extractText(token) {
  if (token.type === "image") return "";
  if (token.type === "br") return "\n";
  return token.tokens
    ? token.tokens.map(extractText).join("")
    : (token.text ?? token.raw);
}

/** Returns the first paragraph of `markdown` as plain text. */
export function getExcerpt(markdown) {
  const paragraphs = Lexer.lex(markdown).filter(
    (token) => token.type === "paragraph",
  );
  return (
    paragraphs
      .map((paragraph) => extractText(paragraph).trim())
      .find(Boolean) ?? ""
  );
}
