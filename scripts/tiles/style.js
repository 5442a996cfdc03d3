export const COLORS = {
  land: "#f1f5f9",
  white: "#ffffff",
  field: "#e8f1ec",
  facility: "#e7ecf6",
  sand: "#f5f0e1",
  park: "#d5ecdc",
  wood: "#c6e2d1",
  pitch: "#bde0c9",
  cemetery: "#d9e7e2",
  square: "#fafcfe",
  water: "#b7d6f8",
  building: "#d9e0ea",
  publicBuilding: "#c9d8f5",
  publicOutline: "#a9bee8",
  casing: "#c5cfdd",
  mainRoad: "#fef7e0",
  mainCasing: "#e0d3ae",
  motorway: "#fbe9b7",
  rail: "#94a3b8",
  title: "#0f172a",
  text: "#334155",
  secondaryText: "#475569",
  blueText: "#1d4ed8",
  greenText: "#166534",
};

// The opacity of the land colour over everything outside the boundary.
export const OUTSIDE_FADE_OPACITY = 0.55;

// Areas and lines are drawn in the order of their keys.
export const AREA_STYLES = {
  field: { minZoom: 0, fill: COLORS.field },
  facility: { minZoom: 14, fill: COLORS.facility },
  sand: { minZoom: 0, fill: COLORS.sand },
  park: { minZoom: 0, fill: COLORS.park },
  cemetery: { minZoom: 0, fill: COLORS.cemetery },
  wood: { minZoom: 0, fill: COLORS.wood },
  pitch: { minZoom: 15, fill: COLORS.pitch, outline: COLORS.white },
  water: { minZoom: 0, fill: COLORS.water },
  square: { minZoom: 15, fill: COLORS.square, outline: COLORS.casing },
  building: { minZoom: 14, fill: COLORS.building, outline: COLORS.casing },
  publicBuilding: {
    minZoom: 14,
    fill: COLORS.publicBuilding,
    outline: COLORS.publicOutline,
  },
};

const MINOR_ROAD = { color: COLORS.white, casing: COLORS.casing };
const MAJOR_ROAD = { color: COLORS.mainRoad, casing: COLORS.mainCasing };

// `width` is in pixels at the maximum zoom.
export const LINE_STYLES = {
  stream: { minZoom: 14, width: 5, color: COLORS.water },
  river: { minZoom: 0, width: 14, color: COLORS.water },
  path: { minZoom: 16, width: 3, color: COLORS.white, casing: COLORS.building },
  service: { minZoom: 16, width: 8, ...MINOR_ROAD },
  lane: { minZoom: 14, width: 15, ...MINOR_ROAD },
  street: { minZoom: 13, width: 18, ...MINOR_ROAD },
  collector: { minZoom: 11, width: 22, ...MINOR_ROAD },
  ramp: { minZoom: 13, width: 15, ...MAJOR_ROAD },
  mainRoad: { minZoom: 0, width: 26, ...MAJOR_ROAD },
  motorway: { minZoom: 0, width: 28, ...MAJOR_ROAD, color: COLORS.motorway },
  minorRail: { minZoom: 16, width: 1.5, color: COLORS.casing },
  rail: { minZoom: 0, width: 4, color: COLORS.rail, dashColor: COLORS.white },
};
