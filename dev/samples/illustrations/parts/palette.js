export const INK = "#25304d";
export const SLATE = "#46557a";
export const CREAM = "#fff6e3";
export const STONE = "#f3dcae";
export const SAND = "#dfbd88";
export const WOOD = "#8f5a3c";
export const RED = "#d9493a";
export const ORANGE = "#f2803b";
export const GOLD = "#fbc343";
export const PINK = "#f3a59b";
export const PLUM = "#7d4275";
export const BLUE = "#2f6bd0";
export const TEAL = "#1c8c88";
export const GREEN = "#4a9c5d";
export const LIME = "#9cc862";
export const PINE = "#256b52";
export const SHADOW = "#25304d26";
export const HIGHLIGHT = "#ffffff40";

export const SKIN = {
  fair: "#f8cfb0",
  light: "#eeb88f",
  tan: "#cf9163",
  dark: "#8d5638",
};

const ACCENTS = [RED, GOLD, TEAL, CREAM, BLUE, ORANGE, PLUM];

export function getAccentColor(index) {
  return ACCENTS[index % ACCENTS.length];
}
