import { createRequire } from "node:module";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";

const FONT_VARIANTS = {
  medium: "500Medium",
  semiBold: "600SemiBold",
  italic: "500Medium_Italic",
};
const MAX_LINE_WIDTH = 112;
const ABBREVIATIONS = [
  [/^Avenue /i, "Av. "],
  [/^Boulevard /i, "Bd "],
  [/^Chemin /i, "Ch. "],
  [/^Impasse /i, "Imp. "],
  [/^Place /i, "Pl. "],
  [/^Route /i, "Rte "],
  [/^Rue /i, "R. "],
  [/\bFaubourg\b/, "Fg"],
  [/\bSaint(e?)-/g, "St$1-"],
];

const require = createRequire(import.meta.url);
for (const [face, variant] of Object.entries(FONT_VARIANTS)) {
  const fontPath = require.resolve(
    `@expo-google-fonts/public-sans/${variant}/PublicSans_${variant}.ttf`,
  );
  GlobalFonts.registerFromPath(fontPath, `map-${face}`);
}

const measuringContext = createCanvas(1, 1).getContext("2d");
const widthCache = new Map();

export function getFont({ size, face }) {
  return `${size}px "map-${face}"`;
}

export function measureText(text, style) {
  const font = getFont(style);
  const key = `${font} ${text}`;
  if (!widthCache.has(key)) {
    measuringContext.font = font;
    widthCache.set(key, measuringContext.measureText(text).width);
  }
  return widthCache.get(key);
}

/** Returns each character's width, and the kerned `offset` of its centre in `text`. */
export function measureGlyphs(text, style) {
  let prefix = "";
  return Array.from(text, (character) => {
    prefix += character;
    const width = measureText(character, style);
    return { character, width, offset: measureText(prefix, style) - width / 2 };
  });
}

export function wrapText(text, style) {
  const [firstWord, ...words] = text.split(" ");
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (measureText(extendedLine, style) > MAX_LINE_WIDTH) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}

export function abbreviateStreetName(name) {
  return ABBREVIATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    name,
  );
}
