import Color from "color";
import { town } from "../../domain/town.js";

const townColor = Color(town.color);

function mixTownColor(otherColor, otherWeight) {
  return townColor.mix(Color(otherColor), otherWeight).hex();
}

// The hero card, the photo viewer and the map look the same in both themes.
const commonColors = {
  onHero: "#ffffff",
  onHeroMuted: "#cbd5e1",
  heroTile: "rgba(255, 255, 255, 0.09)",
  heroSun: "#fcd34d",
  heroRain: "#93c5fd",
  scrim: "rgba(2, 6, 23, 0.66)",
  viewer: "#020617",
  shadow: "rgba(2, 6, 23, 0.3)",
  badge: "#dc2626",
  mapLand: "#f1f5f9",
  mapPin: "#dc2626",
  mapPinSecondary: "#d97706",
  mapPinOutline: "#ffffff",
};

export const lightColors = {
  ...commonColors,
  page: "#f8fafc",
  card: "#ffffff",
  hero: "#0f172a",
  border: "#e2e8f0",
  inputBorder: "#8492a6",
  title: "#0f172a",
  body: "#334155",
  muted: "#475569",
  primary: town.color,
  onPrimary: "#ffffff",
  accent: townColor.darken(0.14).hex(),
  accentTint: mixTownColor("#ffffff", 0.92),
  success: "#15803d",
  successTint: "#dcfce7",
  warning: "#b45309",
  warningTint: "#fef3c7",
  danger: "#b91c1c",
  dangerTint: "#fee2e2",
  info: "#1d4ed8",
  infoTint: "#dbeafe",
  neutral: "#475569",
  neutralTint: "#e9eef5",
  invalidField: "#fff1f2",
  sun: "#d97706",
};

export const darkColors = {
  ...commonColors,
  page: "#020617",
  card: "#0f172a",
  hero: "#1e293b",
  border: "#243247",
  inputBorder: "#64748b",
  title: "#f8fafc",
  body: "#d5dde8",
  muted: "#a3b1c4",
  primary: mixTownColor("#ffffff", 0.5),
  onPrimary: "#020617",
  accent: mixTownColor("#ffffff", 0.6),
  accentTint: mixTownColor("#0f172a", 0.78),
  success: "#86efac",
  successTint: "#0f3320",
  warning: "#fcd34d",
  warningTint: "#3d2608",
  danger: "#fca5a5",
  dangerTint: "#451318",
  info: "#93c5fd",
  infoTint: "#172554",
  neutral: "#cbd5e1",
  neutralTint: "#243247",
  invalidField: "#2a1219",
  sun: "#fcd34d",
};
