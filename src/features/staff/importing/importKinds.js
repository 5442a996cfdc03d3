import {
  calendarImportSchema,
  directoryImportSchema,
} from "../../../../domain/content/imports.js";
import { GUIDE_CATEGORIES } from "../../../../domain/content/schemas.js";
import { town } from "../../../../domain/town.js";
import { getTownDay, shiftMonth } from "../../../../domain/townTime.js";

const DEFAULT_PERIOD_MONTHS = 12;

export const IMPORT_KINDS = {
  events: {
    functionName: "importEvents",
    optionsSchema: calendarImportSchema.pick([
      "category",
      "firstDay",
      "lastDay",
    ]),
    listCategories: ({ listTownOptions }) =>
      listTownOptions(town.eventCategories),
    buildDefaults() {
      const firstDay = getTownDay(Date.now());
      return {
        category: town.eventCategories[0].key,
        firstDay,
        lastDay: shiftMonth(firstDay, DEFAULT_PERIOD_MONTHS),
      };
    },
  },
  guide: {
    functionName: "importGuideEntries",
    optionsSchema: directoryImportSchema.pick(["category", "columns"]),
    listCategories: ({ listOptions }) =>
      listOptions(GUIDE_CATEGORIES, "guide.categories"),
    buildDefaults: () => ({ category: "place", columns: null }),
  },
};
