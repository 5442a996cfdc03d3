// Every screen, with its link. `getComponent` defers loading a screen until it opens.
import { AlertInboxScreen } from "../features/alerts/AlertInboxScreen.js";
import { AlertSettingsScreen } from "../features/alerts/AlertSettingsScreen.js";
import { EventScreen } from "../features/events/EventScreen.js";
import { EventsScreen } from "../features/events/EventsScreen.js";
import { GuideEntryScreen } from "../features/guide/GuideEntryScreen.js";
import { GuideScreen } from "../features/guide/GuideScreen.js";
import { HomeScreen } from "../features/home/HomeScreen.js";
import { InfoPageScreen } from "../features/info/InfoPageScreen.js";
import { InfoPagesScreen } from "../features/info/InfoPagesScreen.js";
import { MagazineIssueScreen } from "../features/magazine/MagazineIssueScreen.js";
import { MagazineScreen } from "../features/magazine/MagazineScreen.js";
import { LanguageScreen } from "../features/more/LanguageScreen.js";
import { MoreScreen } from "../features/more/MoreScreen.js";
import { NotFoundScreen } from "../features/more/NotFoundScreen.js";
import { TownHallScreen } from "../features/more/TownHallScreen.js";
import { NewsArticleScreen } from "../features/news/NewsArticleScreen.js";
import { NewsListScreen } from "../features/news/NewsListScreen.js";
import { ErasureScreen } from "../features/privacy/ErasureScreen.js";
import { LegalScreen } from "../features/privacy/LegalScreen.js";
import { ConfirmationScreen } from "../features/reports/ConfirmationScreen.js";
import { NewReportScreen } from "../features/reports/NewReportScreen.js";
import { OwnReportScreen } from "../features/reports/OwnReportScreen.js";
import { OwnReportsScreen } from "../features/reports/OwnReportsScreen.js";
import { StaffAlertsScreen } from "../features/staff/alerts/StaffAlertsScreen.js";
import { ContentScreen } from "../features/staff/editor/ContentScreen.js";
import { FiguresScreen } from "../features/staff/figures/FiguresScreen.js";
import { InboxScreen } from "../features/staff/handling/InboxScreen.js";
import { OpenReportsMapScreen } from "../features/staff/handling/OpenReportsMapScreen.js";
import { ImportScreen } from "../features/staff/importing/ImportScreen.js";
import { PasswordResetScreen } from "../features/staff/session/PasswordResetScreen.js";
import { StaffHomeScreen } from "../features/staff/shell/StaffHomeScreen.js";
import { TeamMemberScreen } from "../features/team/TeamMemberScreen.js";
import { TeamScreen } from "../features/team/TeamScreen.js";
import { WeatherScreen } from "../features/weather/WeatherScreen.js";

export const TAB_ROUTES = [
  { name: "Home", path: "", getComponent: () => HomeScreen },
  { name: "Events", path: "events", getComponent: () => EventsScreen },
  { name: "Report", path: "report", getComponent: () => NewReportScreen },
  { name: "Guide", path: "guide", getComponent: () => GuideScreen },
  { name: "More", path: "more", getComponent: () => MoreScreen },
];

export const PUBLIC_ROUTES = [
  { name: "NewsList", path: "news", getComponent: () => NewsListScreen },
  {
    name: "NewsArticle",
    path: "news/:id",
    getComponent: () => NewsArticleScreen,
  },
  { name: "Event", path: "events/:id", getComponent: () => EventScreen },
  {
    name: "GuideEntry",
    path: "guide/:id",
    getComponent: () => GuideEntryScreen,
  },
  {
    name: "Confirmation",
    path: "report/:id",
    getComponent: () => ConfirmationScreen,
  },
  {
    name: "OwnReports",
    path: "my-reports",
    getComponent: () => OwnReportsScreen,
  },
  {
    name: "OwnReport",
    path: "my-reports/:id",
    getComponent: () => OwnReportScreen,
  },
  { name: "InfoPages", path: "info", getComponent: () => InfoPagesScreen },
  { name: "InfoPage", path: "info/:id", getComponent: () => InfoPageScreen },
  { name: "TownHall", path: "town-hall", getComponent: () => TownHallScreen },
  { name: "Team", path: "team", getComponent: () => TeamScreen },
  {
    name: "TeamMember",
    path: "team/:id",
    getComponent: () => TeamMemberScreen,
  },
  { name: "Magazine", path: "magazine", getComponent: () => MagazineScreen },
  {
    name: "MagazineIssue",
    path: "magazine/:id",
    getComponent: () => MagazineIssueScreen,
  },
  { name: "Weather", path: "weather", getComponent: () => WeatherScreen },
  { name: "AlertInbox", path: "alerts", getComponent: () => AlertInboxScreen },
  {
    name: "AlertSettings",
    path: "alerts/settings",
    getComponent: () => AlertSettingsScreen,
  },
  { name: "Language", path: "language", getComponent: () => LanguageScreen },
  { name: "Legal", path: "legal/:document", getComponent: () => LegalScreen },
  { name: "Erasure", path: "erase-my-data", getComponent: () => ErasureScreen },
  {
    name: "PasswordReset",
    path: "staff/password",
    getComponent: () => PasswordResetScreen,
  },
  { name: "NotFound", path: "*", getComponent: () => NotFoundScreen },
];

/** These need a staff session, and `role` where it is given. */
export const STAFF_ROUTES = [
  { name: "StaffHome", path: "staff", getComponent: () => StaffHomeScreen },
  {
    name: "StaffReports",
    path: "staff/reports/:id?",
    role: "handler",
    getComponent: () => InboxScreen,
  },
  {
    name: "StaffMap",
    path: "staff/map",
    role: "handler",
    getComponent: () => OpenReportsMapScreen,
  },
  {
    name: "StaffFigures",
    path: "staff/figures",
    role: "handler",
    getComponent: () => FiguresScreen,
  },
  {
    name: "StaffContent",
    path: "staff/content/:contentType/:id?",
    role: "editor",
    getComponent: () => ContentScreen,
  },
  {
    name: "StaffImport",
    path: "staff/import/:contentType",
    role: "editor",
    getComponent: () => ImportScreen,
  },
  {
    name: "StaffAlerts",
    path: "staff/alerts/:id?",
    role: "editor",
    getComponent: () => StaffAlertsScreen,
  },
];
