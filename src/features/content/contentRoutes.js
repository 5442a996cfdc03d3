/** The screen that shows one item of each type. Each takes the item's `id` as a parameter. */
export const CONTENT_ROUTES = {
  news: "NewsArticle",
  events: "Event",
  guide: "GuideEntry",
  infoPages: "InfoPage",
  team: "TeamMember",
  magazine: "MagazineIssue",
  reports: "OwnReport",
};
