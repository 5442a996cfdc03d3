import {
  mdiAccountGroupOutline,
  mdiBellRingOutline,
  mdiBookOpenPageVariantOutline,
  mdiBookOpenVariantOutline,
  mdiCalendarBlankOutline,
  mdiChartBar,
  mdiFileDocumentOutline,
  mdiInboxArrowDownOutline,
  mdiMapOutline,
  mdiNewspaperVariantOutline,
} from "@mdi/js";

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
