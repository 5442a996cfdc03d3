import mdiBank from "@iconify-icons/mdi/bank.js";
import mdiBasket from "@iconify-icons/mdi/basket.js";
import mdiBookOpenVariant from "@iconify-icons/mdi/book-open-variant.js";
import mdiChurch from "@iconify-icons/mdi/church.js";
import mdiDramaMasks from "@iconify-icons/mdi/drama-masks.js";
import mdiEmail from "@iconify-icons/mdi/email.js";
import mdiFlag from "@iconify-icons/mdi/flag.js";
import mdiFlower from "@iconify-icons/mdi/flower.js";
import mdiHospital from "@iconify-icons/mdi/hospital.js";
import mdiSchool from "@iconify-icons/mdi/school.js";
import mdiSoccer from "@iconify-icons/mdi/soccer.js";
import mdiSwim from "@iconify-icons/mdi/swim.js";
import mdiTrain from "@iconify-icons/mdi/train.js";
import mdiTree from "@iconify-icons/mdi/tree.js";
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
