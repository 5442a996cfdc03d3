import { screen } from "@testing-library/react-native";
import { getContentTitle } from "../../domain/content/types.js";
import { town } from "../../domain/town.js";
import { DAY_MS } from "../../domain/townTime.js";
import { fetchAverageResolutionMs } from "../../src/firebase/handlerReports.js";
import {
  PUBLIC_ROUTES,
  STAFF_ROUTES,
  TAB_ROUTES,
} from "../../src/navigation/routes.js";
import { launchApp, launchAsStaff, t } from "./support/app.js";
import {
  article,
  concert,
  content,
  guideEntry,
  infoPage,
  mayor,
  report,
  reportEvent,
  staffMember,
  webIssue,
  worksAlert,
} from "./support/fixtures.js";

// For each route: the parameters of its link, and a text that it must show.
const ROUTE_CASES = {
  Home: { text: article.title },
  Events: { text: concert.title },
  Report: { text: t("reports.form.submit") },
  Guide: { text: guideEntry.name },
  More: { text: t("alerts.settings.title") },
  NewsList: { text: article.title },
  NewsArticle: { id: article.id, text: "Le marché revient sous la halle." },
  Event: {
    id: concert.id,
    text: "Mercredi 15 septembre 2027, de 20:30 à 22:00",
  },
  GuideEntry: { id: guideEntry.id, text: guideEntry.description },
  Confirmation: { id: report.id, text: report.reference },
  OwnReports: {
    text: t("reports.own.reply", { reply: reportEvent.publicReply }),
  },
  OwnReport: { id: report.id, text: reportEvent.publicReply },
  InfoPages: { text: infoPage.title },
  InfoPage: { id: infoPage.id, text: infoPage.body },
  TownHall: { text: town.townHall.address },
  Team: { text: mayor.displayName },
  TeamMember: { id: mayor.id, text: mayor.delegation },
  Magazine: { text: webIssue.title },
  MagazineIssue: {
    id: webIssue.id,
    text: t("magazine.issueTitle", { number: webIssue.number }),
  },
  Weather: { text: "Éclaircies" },
  AlertInbox: { text: worksAlert.body },
  AlertSettings: { text: t("alerts.settings.topics") },
  Language: { text: "English" },
  Legal: { document: "notice", text: town.legal.publicationDirector },
  Erasure: { text: t("erasure.openWarning", { count: 1 }) },
  PasswordReset: { text: t("staff.passwordReset.submit") },
  NotFound: { text: t("states.missing.title") },
  StaffHome: { text: staffMember.email },
  StaffReports: { text: report.description },
  StaffMap: { text: t("handling.map.count", { count: 1 }) },
  StaffFigures: { text: "2,5 jours" },
  StaffContent: { contentType: "team", text: mayor.displayName },
  StaffImport: { contentType: "events", text: t("importing.chooseFile") },
  StaffAlerts: { text: t("alertSending.recipients", { count: 120 }) },
};

function buildCase({ name, path }) {
  const { text, ...parameters } = ROUTE_CASES[name];
  const link = path.replace(/:(\w+)\??/g, (_, key) => parameters[key] ?? "");
  return { name, link, text };
}

describe("a resident", () => {
  test.each([...TAB_ROUTES, ...PUBLIC_ROUTES].map(buildCase))(
    "opens $name",
    async ({ link, text }) => {
      await launchApp(link);
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test("gets the sign-in form at a staff link", async () => {
    await launchApp("staff/reports");
    expect(screen.getByText(t("staff.signIn.submit"))).toBeOnTheScreen();
    expect(screen.queryByText(report.description)).toBeNull();
  });
});

describe("a staff member", () => {
  test.each(STAFF_ROUTES.map(buildCase))(
    "opens $name",
    async ({ link, text }) => {
      await launchAsStaff(link);
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test("opens a report with its history", async () => {
    await launchAsStaff(`staff/reports/${report.id}`);
    expect(screen.getByText(reportEvent.publicReply)).toBeOnTheScreen();
  });

  test.each(Object.entries(content))(
    "opens the %s editor",
    async (contentType, [item]) => {
      await launchAsStaff(`staff/content/${contentType}/${item.id}`);
      expect(
        screen.getByDisplayValue(getContentTitle(contentType, item)),
      ).toBeOnTheScreen();
    },
  );

  test("opens the alert composer", async () => {
    await launchAsStaff("staff/alerts/new");
    expect(screen.getByText(t("alertSending.preview"))).toBeOnTheScreen();
  });
});

test("French plurals work without the engine's Intl.PluralRules", async () => {
  fetchAverageResolutionMs.mockResolvedValueOnce(1.5 * DAY_MS);
  await launchAsStaff("staff/figures");
  expect(screen.getByText("1,5 jour")).toBeOnTheScreen();
});
