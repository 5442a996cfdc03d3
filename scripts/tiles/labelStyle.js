import {
  mdiBank,
  mdiBasket,
  mdiBookOpenVariant,
  mdiChurch,
  mdiDramaMasks,
  mdiEmail,
  mdiFlag,
  mdiFlower,
  mdiHospital,
  mdiSchool,
  mdiSoccer,
  mdiSwim,
  mdiTrain,
  mdiTree,
} from "@mdi/js";
import { COLORS } from "./style.js";

const PUBLIC = { size: 12, face: "semiBold", color: COLORS.blueText };
const OUTDOOR = { ...PUBLIC, color: COLORS.greenText };
const NEUTRAL = { ...PUBLIC, color: COLORS.secondaryText };
const STREET = { size: 12, face: "medium", color: COLORS.text };
const WATER = { size: 13, face: "italic", color: COLORS.blueText };

// Keyed by the kind of a place or a line. An earlier key has priority in a collision.
export const LABEL_STYLES = {
  town: {
    minZoom: 0,
    maxZoom: 14,
    size: 16,
    face: "semiBold",
    color: COLORS.title,
  },
  townHall: { minZoom: 15, ...PUBLIC, size: 13, icon: mdiFlag },
  station: { minZoom: 14, ...PUBLIC, icon: mdiTrain },
  district: { minZoom: 13, maxZoom: 15, ...NEUTRAL },
  river: { minZoom: 13, ...WATER },
  hospital: { minZoom: 16, ...PUBLIC, icon: mdiHospital },
  market: { minZoom: 16, ...PUBLIC, icon: mdiBasket },
  motorway: { minZoom: 15, ...STREET },
  mainRoad: { minZoom: 15, ...STREET },
  park: { minZoom: 16, ...OUTDOOR, icon: mdiTree },
  lake: { minZoom: 17, ...WATER },
  library: { minZoom: 16, ...PUBLIC, icon: mdiBookOpenVariant },
  church: { minZoom: 17, ...NEUTRAL, icon: mdiChurch },
  square: { minZoom: 17, ...STREET },
  collector: { minZoom: 15, ...STREET },
  pool: { minZoom: 16, ...PUBLIC, icon: mdiSwim },
  stadium: { minZoom: 16, ...OUTDOOR, icon: mdiSoccer },
  street: { minZoom: 16, ...STREET },
  lane: { minZoom: 16, ...STREET },
  venue: { minZoom: 16, ...PUBLIC, icon: mdiDramaMasks },
  school: { minZoom: 16, ...NEUTRAL, icon: mdiSchool },
  cemetery: { minZoom: 16, ...OUTDOOR, icon: mdiFlower },
  monument: { minZoom: 17, ...NEUTRAL, icon: mdiBank },
  postOffice: { minZoom: 17, ...NEUTRAL, icon: mdiEmail },
  stream: { minZoom: 16, ...WATER, size: 12 },
  service: { minZoom: 18, ...STREET },
  path: { minZoom: 17, ...STREET, color: COLORS.secondaryText },
};
