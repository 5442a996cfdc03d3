// Every screen, with its link. `getComponent` defers loading a screen until it opens.
// It uses require(), because Expo's tree shaking evaluates a static import of a screen at launch.

export const TAB_ROUTES = [
  {
    name: "Home",
    path: "",
    getComponent: () => require("../features/home/HomeScreen.js").HomeScreen,
  },
  {
    name: "Events",
    path: "events",
    getComponent: () =>
      require("../features/events/EventsScreen.js").EventsScreen,
  },
  {
    name: "Report",
    path: "report",
    getComponent: () =>
      require("../features/reports/NewReportScreen.js").NewReportScreen,
  },
  {
    name: "Guide",
    path: "guide",
    getComponent: () => require("../features/guide/GuideScreen.js").GuideScreen,
  },
  {
    name: "More",
    path: "more",
    getComponent: () => require("../features/more/MoreScreen.js").MoreScreen,
  },
];

export const PUBLIC_ROUTES = [
  {
    name: "NewsList",
    path: "news",
    getComponent: () =>
      require("../features/news/NewsListScreen.js").NewsListScreen,
  },
  {
    name: "NewsArticle",
    path: "news/:id",
    getComponent: () =>
      require("../features/news/NewsArticleScreen.js").NewsArticleScreen,
  },
  {
    name: "Event",
    path: "events/:id",
    getComponent: () =>
      require("../features/events/EventScreen.js").EventScreen,
  },
  {
    name: "GuideEntry",
    path: "guide/:id",
    getComponent: () =>
      require("../features/guide/GuideEntryScreen.js").GuideEntryScreen,
  },
  {
    name: "Confirmation",
    path: "report/:id",
    getComponent: () =>
      require("../features/reports/ConfirmationScreen.js").ConfirmationScreen,
  },
  {
    name: "OwnReports",
    path: "my-reports",
    getComponent: () =>
      require("../features/reports/OwnReportsScreen.js").OwnReportsScreen,
  },
  {
    name: "OwnReport",
    path: "my-reports/:id",
    getComponent: () =>
      require("../features/reports/OwnReportScreen.js").OwnReportScreen,
  },
  {
    name: "InfoPages",
    path: "info",
    getComponent: () =>
      require("../features/info/InfoPagesScreen.js").InfoPagesScreen,
  },
  {
    name: "InfoPage",
    path: "info/:id",
    getComponent: () =>
      require("../features/info/InfoPageScreen.js").InfoPageScreen,
  },
  {
    name: "TownHall",
    path: "town-hall",
    getComponent: () =>
      require("../features/more/TownHallScreen.js").TownHallScreen,
  },
  {
    name: "Team",
    path: "team",
    getComponent: () => require("../features/team/TeamScreen.js").TeamScreen,
  },
  {
    name: "TeamMember",
    path: "team/:id",
    getComponent: () =>
      require("../features/team/TeamMemberScreen.js").TeamMemberScreen,
  },
  {
    name: "Magazine",
    path: "magazine",
    getComponent: () =>
      require("../features/magazine/MagazineScreen.js").MagazineScreen,
  },
  {
    name: "MagazineIssue",
    path: "magazine/:id",
    getComponent: () =>
      require("../features/magazine/MagazineIssueScreen.js")
        .MagazineIssueScreen,
  },
  {
    name: "Weather",
    path: "weather",
    getComponent: () =>
      require("../features/weather/WeatherScreen.js").WeatherScreen,
  },
  {
    name: "AlertInbox",
    path: "alerts",
    getComponent: () =>
      require("../features/alerts/AlertInboxScreen.js").AlertInboxScreen,
  },
  {
    name: "AlertSettings",
    path: "alerts/settings",
    getComponent: () =>
      require("../features/alerts/AlertSettingsScreen.js").AlertSettingsScreen,
  },
  {
    name: "Language",
    path: "language",
    getComponent: () =>
      require("../features/more/LanguageScreen.js").LanguageScreen,
  },
  {
    name: "Legal",
    path: "legal/:document",
    getComponent: () =>
      require("../features/privacy/LegalScreen.js").LegalScreen,
  },
  {
    name: "Erasure",
    path: "erase-my-data",
    getComponent: () =>
      require("../features/privacy/ErasureScreen.js").ErasureScreen,
  },
  {
    name: "PasswordReset",
    path: "staff/password",
    getComponent: () =>
      require("../features/staff/session/PasswordResetScreen.js")
        .PasswordResetScreen,
  },
  {
    name: "NotFound",
    path: "*",
    getComponent: () =>
      require("../features/more/NotFoundScreen.js").NotFoundScreen,
  },
];

/** These need a staff session, and `role` where it is given. */
export const STAFF_ROUTES = [
  {
    name: "StaffHome",
    path: "staff",
    getComponent: () =>
      require("../features/staff/shell/StaffHomeScreen.js").StaffHomeScreen,
  },
  {
    name: "StaffReports",
    path: "staff/reports/:id?",
    role: "handler",
    getComponent: () =>
      require("../features/staff/handling/InboxScreen.js").InboxScreen,
  },
  {
    name: "StaffMap",
    path: "staff/map",
    role: "handler",
    getComponent: () =>
      require("../features/staff/handling/OpenReportsMapScreen.js")
        .OpenReportsMapScreen,
  },
  {
    name: "StaffFigures",
    path: "staff/figures",
    role: "handler",
    getComponent: () =>
      require("../features/staff/figures/FiguresScreen.js").FiguresScreen,
  },
  {
    name: "StaffContent",
    path: "staff/content/:contentType/:id?",
    role: "editor",
    getComponent: () =>
      require("../features/staff/editor/ContentScreen.js").ContentScreen,
  },
  {
    name: "StaffImport",
    path: "staff/import/:contentType",
    role: "editor",
    getComponent: () =>
      require("../features/staff/importing/ImportScreen.js").ImportScreen,
  },
  {
    name: "StaffAlerts",
    path: "staff/alerts/:id?",
    role: "editor",
    getComponent: () =>
      require("../features/staff/alerts/StaffAlertsScreen.js")
        .StaffAlertsScreen,
  },
];
