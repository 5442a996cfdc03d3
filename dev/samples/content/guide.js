import { GUIDE_ASSOCIATIONS } from "./guideAssociations.js";
import { GUIDE_PLACES } from "./guidePlaces.js";
import { GUIDE_SERVICES } from "./guideServices.js";

export const GUIDE_ENTRIES = Object.entries({
  service: GUIDE_SERVICES,
  association: GUIDE_ASSOCIATIONS,
  place: GUIDE_PLACES,
}).flatMap(([category, entries]) =>
  entries.map((entry) => ({ ...entry, category })),
);
