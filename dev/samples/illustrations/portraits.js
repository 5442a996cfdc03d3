import {
  BLUE,
  CREAM,
  GOLD,
  GREEN,
  HIGHLIGHT,
  INK,
  ORANGE,
  PINE,
  PLUM,
  RED,
  SHADOW,
  SKIN,
  SLATE,
  TEAL,
  WOOD,
} from "./parts/palette.js";
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRing,
  drawStroke,
} from "./parts/shapes.js";

export const PORTRAIT_SIZE = { width: 600, height: 600 };

// Path data relative to the centre of the face. `back` is drawn behind the body.
const HAIRSTYLES = {
  bob: {
    back: "M-140 70C-170-110-80-168 0-168S170-110 140 70q-6 56-70 56H-70q-64 0-70-56",
    front: "M-112 0C-130-180 130-180 112 0Q92-60 40-92Q-20-40-112 0",
  },
  long: {
    back: "M-150 220C-160-60-140-166 0-166S160-60 150 220z",
    front: "M-112 10C-135-185 135-185 112 10Q80-50 0-100Q-80-50-112 10",
  },
  short: {
    front:
      "M-106 0C-140-110-70-170 10-162C90-176 136-90 106 0L88-66Q10-56-56-88Q-92-70-106 0",
  },
  cropped: { front: "M-105-10C-125-190 125-190 105-10L84-76Q0-100-84-76z" },
  receding: {
    front:
      "M-104 10Q-128-70-74-104Q-92-50-96 10zM104 10Q128-70 74-104Q92-50 96 10z",
  },
  bun: {
    back: "M-56-160a56 52 0 1 1 112 0a56 52 0 1 1-112 0",
    front: "M-108 5C-140-195 140-195 108 5Q86-70 0-94Q-86-70-108 5",
  },
  curly: {
    back: "M-110 80a56 56 0 0 1-50-86a60 60 0 0 1 22-106a66 66 0 0 1 86-62a72 72 0 0 1 104 0a66 66 0 0 1 86 62a60 60 0 0 1 22 106a56 56 0 0 1-50 86z",
    front: "M-108-10C-130-180 130-180 108-10Q84-88 0-88T-108-10",
  },
  fringe: {
    back: "M-132 170C-150-80-120-162 0-162S150-80 132 170z",
    front: "M-112 10C-135-185 135-185 112 10L90-56Q0-68-90-56z",
  },
};

export const PORTRAITS = {
  "helene-marchand": {
    background: "#cfe0f7",
    skin: SKIN.fair,
    hair: "#8a5a3a",
    hairstyle: "bob",
    jacket: INK,
    hasEarrings: true,
    hasSash: true,
  },
  "karim-belkacem": {
    background: "#fbe2b0",
    skin: SKIN.tan,
    hair: "#2c2428",
    hairstyle: "short",
    jacket: SLATE,
    hasBeard: true,
  },
  "sophie-delaunay": {
    background: "#cbe8dc",
    skin: SKIN.fair,
    hair: "#dba548",
    hairstyle: "long",
    jacket: RED,
  },
  "bernard-rousseau": {
    background: "#c8dde6",
    skin: SKIN.light,
    hair: "#8e8c92",
    hairstyle: "receding",
    jacket: WOOD,
    glasses: INK,
    hasMoustache: true,
  },
  "aminata-diallo": {
    background: "#fad0c0",
    skin: SKIN.dark,
    hair: "#261d22",
    hairstyle: "curly",
    jacket: TEAL,
    hasEarrings: true,
  },
  "julien-perrault": {
    background: "#dcebbd",
    skin: SKIN.fair,
    hair: "#b95c2c",
    hairstyle: "cropped",
    jacket: BLUE,
    hasBeard: true,
  },
  "monique-vasseur": {
    background: "#e3d2ee",
    skin: SKIN.fair,
    hair: "#a9a7b3",
    hairstyle: "bun",
    jacket: PLUM,
    glasses: RED,
    hasEarrings: true,
  },
  "lea-nguyen": {
    background: "#fde9a6",
    skin: SKIN.light,
    hair: "#201f2b",
    hairstyle: "fringe",
    jacket: PINE,
  },
  "thierry-celestin": {
    background: "#bfe5e8",
    skin: SKIN.dark,
    hair: "#2d282c",
    hairstyle: "cropped",
    jacket: INK,
    glasses: GOLD,
  },
  "camille-ferreira": {
    background: "#f9d6dc",
    skin: SKIN.tan,
    hair: "#4d2c22",
    hairstyle: "bun",
    jacket: ORANGE,
    hasEarrings: true,
  },
  "antoine-girard": {
    background: "#d8dbf6",
    skin: SKIN.light,
    hair: "#65452f",
    hairstyle: "short",
    jacket: GREEN,
  },
};

function drawBust({ skin, jacket, hasSash }) {
  return [
    drawPath("M-225 340q0-140 110-160l65-20H50l65 20q110 20 110 160z", jacket),
    drawPath("M-62 164H62L40 340h-80z", CREAM),
    drawPath("M-42 90h84v76q0 48-42 52q-42-4-42-52z", skin),
    drawPath("M-42 100h84v34q-42 34-84 6z", SHADOW),
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored },
        drawPath("M52 158l50 18l12 54l-28 10l16 24l-62 76z", jacket),
        drawStroke("M102 178l12 52l-28 10l16 24l-60 76", HIGHLIGHT, 3),
      ),
    ),
    hasSash &&
      [RED, "#fff", BLUE].map((color, index) =>
        drawPath(
          `M${-166 + index * 26} ${197 - index * 11}l26-11l190 220l-26 11z`,
          color,
        ),
      ),
  ];
}

function drawFace({ skin, hair, hasBeard, hasMoustache, hasEarrings }) {
  return [
    [-104, 104].map((x) => [
      drawEllipse(x, 16, 17, 25, skin),
      hasEarrings && drawCircle(x * 1.03, 52, 11, GOLD),
    ]),
    drawPath(
      "M-102-30C-102-165 102-165 102-30V20C102 90 50 130 0 130S-102 90-102 20z",
      skin,
    ),
    hasBeard &&
      drawPath(
        "M-103 5Q-90 66-52 62Q0 36 52 62Q90 66 103 5C112 110 56 148 0 148S-112 110-103 5",
        hair,
      ),
    [-42, 42].map((x) => [
      !hasBeard && drawEllipse(x * 1.5, 46, 20, 14, "#e9605030"),
      drawEllipse(x, 2, 9, 11, "#241c24"),
      drawCircle(x + 3, -2, 3, "#fff"),
      drawStroke(`M${x - 18} -28q18-12 36 0`, hair, 7),
    ]),
    drawStroke("M4 14q16 30-10 30", "#6b2f1a50", 5),
    drawPath("M-36 70q36 8 72 0q-8 32-36 32t-36-32", "#a8443f"),
    drawPath("M-29 74q29 6 58 0q-6 14-29 14t-29-14", "#fff"),
    hasMoustache &&
      drawPath("M-46 74Q-30 46 0 55Q30 46 46 74Q20 76 0 69Q-20 76-46 74", hair),
  ];
}

function drawGlasses(color) {
  return [
    [-44, 44].map((x) => drawRing(x, 4, 32, color, 6)),
    drawStroke("M-12 0q12-10 24 0M-76 0l-26-6M76 0l26-6", color, 6),
  ];
}

export function drawPortrait(portrait) {
  const { background, hair, hairstyle, glasses } = portrait;
  const { back, front } = HAIRSTYLES[hairstyle];
  return [
    drawRect(0, 0, 600, 600, background),
    drawCircle(300, 300, 250, HIGHLIGHT),
    drawGroup(
      { x: 300, y: 262 },
      back && drawPath(back, hair),
      drawBust(portrait),
      drawFace(portrait),
      drawPath(front, hair),
      glasses && drawGlasses(glasses),
    ),
  ];
}
