import mdiAccountGroupOutline from "@iconify-icons/mdi/account-group-outline.js";
import mdiBellRingOutline from "@iconify-icons/mdi/bell-ring-outline.js";
import mdiBookOpenPageVariantOutline from "@iconify-icons/mdi/book-open-page-variant-outline.js";
import mdiBookOpenVariantOutline from "@iconify-icons/mdi/book-open-variant-outline.js";
import mdiCalendarBlankOutline from "@iconify-icons/mdi/calendar-blank-outline.js";
import mdiChartBar from "@iconify-icons/mdi/chart-bar.js";
import mdiFileDocumentOutline from "@iconify-icons/mdi/file-document-outline.js";
import mdiInboxArrowDownOutline from "@iconify-icons/mdi/inbox-arrow-down-outline.js";
import mdiMapOutline from "@iconify-icons/mdi/map-outline.js";
import mdiNewspaperVariantOutline from "@iconify-icons/mdi/newspaper-variant-outline.js";

export const CONTENT_ICONS = {
  news: mdiNewspaperVariantOutline,
  events: mdiCalendarBlankOutline,
  guide: mdiBookOpenVariantOutline,
  infoPages: mdiFileDocumentOutline,
  team: mdiAccountGroupOutline,
  magazine: mdiBookOpenPageVariantOutline,
};

const STAFF_SECTIONS = {
  handler: [
    {
      titleKey: "handling.title",
      icon: mdiInboxArrowDownOutline,
      route: "StaffReports",
    },
    { titleKey: "handling.map.title", icon: mdiMapOutline, route: "StaffMap" },
    { titleKey: "figures.title", icon: mdiChartBar, route: "StaffFigures" },
  ],
  editor: [
    ...Object.entries(CONTENT_ICONS).map(([contentType, icon]) => ({
      titleKey: `${contentType}.title`,
      icon,
      route: "StaffContent",
      params: { contentType },
    })),
    {
      titleKey: "alerts.title",
      icon: mdiBellRingOutline,
      route: "StaffAlerts",
    },
  ],
};

/** Returns a `[role, sections]` pair for each of `roles`, for the staff home and the side navigation. */
export function listRoleSections(roles) {
  return Object.entries(STAFF_SECTIONS).filter(([role]) =>
    roles.includes(role),
  );
}
