import { randomUUID } from "node:crypto";
import { STAFF_LOGINS } from "../../dev/logins.js";
import { DAY_MS, MINUTE_MS } from "../../domain/townTime.js";
import { adminAuth, AUTH_ADMIN_URL, firestore } from "../support/backend.js";
import { seedContent, seedReports } from "../support/fixtures.js";
import { expect, test } from "./support/journey.js";
import { sendFirstReport } from "./support/reportSteps.js";

test("a resident who follows a link to the inbox gets the sign-in form", async ({
  resident,
}) => {
  await seedReports();
  await resident.launch("/staff/reports");
  await expect(resident.findButton("Sign in")).toBeVisible();
  await expect(resident.findButton(/Pothole/)).toHaveCount(0);
});

test("a wrong password is refused", async ({ resident }) => {
  await resident.launch("/staff");
  await resident.signIn({
    email: STAFF_LOGINS.editor.email,
    password: randomUUID(),
  });
  await expect(resident.findRole("alert")).toHaveText(
    "The address or the password is wrong.",
  );
});

test("a self-registered account is signed out again", async ({ resident }) => {
  const credentials = { email: "someone@example.org", password: randomUUID() };
  await adminAuth.createUser(credentials);
  await resident.launch("/staff");
  await resident.signIn(credentials);

  await expect(resident.findRole("alert")).toHaveText(
    "This account has no access to the staff area.",
  );
  expect(await resident.dumpStorage()).not.toContain(credentials.email);
});

test("a role limits a direct link, and a change of role applies at once", async ({
  openAsStaff,
}) => {
  await seedReports();
  const editor = await openAsStaff("editor", "/staff/reports");
  await expect(editor.findText("Access denied")).toBeVisible();

  await firestore.doc(`staff/${editor.staffId}`).update({ roles: ["handler"] });
  await expect(editor.findButton(/Pothole/)).toBeVisible();

  await firestore.doc(`staff/${editor.staffId}`).delete();
  await expect(editor.findButton("Sign in")).toBeVisible();
});

test("a session ends after 30 days, and what was typed is there after signing in again", async ({
  openAsStaff,
}) => {
  const editor = await openAsStaff("editor", "/staff");
  await editor.page.clock.install();
  await editor.launch("/staff/content/news/new");
  await editor.fillFields({ Title: "Texte en cours" });

  await editor.page.clock.setSystemTime(Date.now() + 30 * DAY_MS);
  await editor.page.clock.fastForward(MINUTE_MS);
  await expect(editor.findText(/session ended after 30 days/)).toBeVisible();

  await editor.page.clock.setSystemTime(Date.now());
  await editor.signIn(STAFF_LOGINS.editor);
  await expect(editor.findField("Title")).toHaveValue("Texte en cours");
});

test("a forgotten password gets a reset link", async ({ resident }) => {
  const { email } = await adminAuth.createUser({ email: "agent@example.org" });
  await resident.launch("/staff");
  await resident.press("Forgotten password");
  await resident.fillFields({ "E-mail": email });
  await resident.press("Send the link");

  await resident.findText(/a link has just been sent/).waitFor();
  const { oobCodes } = await (await fetch(`${AUTH_ADMIN_URL}/oobCodes`)).json();
  expect(oobCodes.at(-1)).toMatchObject({
    email,
    requestType: "PASSWORD_RESET",
  });
});

test("signing out leaves the resident's reports and no staff data", async ({
  openAsStaff,
}) => {
  const [{ id: reportId }] = await seedReports([
    { description: "Confidentiel : un voisin" },
  ]);
  const [newsId] = await seedContent("news", [
    { status: "draft", title: "Confidentiel : brouillon" },
  ]);
  const device = await openAsStaff("both", `/staff/reports/${reportId}`);
  await device.findText(/Confidentiel/).waitFor();
  await device.launch(`/staff/content/news/${newsId}`);
  await device.fillFields({ Text: "Confidentiel : saisie" });
  await sendFirstReport(device);

  await device.launch("/staff");
  await device.press("Sign out");
  await device
    .findRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await device.findButton("Sign in").waitFor();
  await device.launch("/my-reports");

  await expect(device.findButton(/Pothole/)).toHaveText([/Received/]);
  expect(await device.dumpStorage()).not.toMatch(
    new RegExp(`Confidentiel|${device.staffId}`),
  );
});
