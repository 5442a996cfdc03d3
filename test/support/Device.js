import { town } from "../../domain/town.js";
import { BACKEND_INDEX, PORTS } from "../emulator/addresses.js";
import { APP_URL } from "./devBuild.js";

const { auth, firestore, functions } = PORTS;
export const BACKEND_URL_PATTERN = new RegExp(
  `:(${auth}|${firestore}|${functions})/`,
);
export const DESK_VIEWPORT = { width: 1280, height: 900 };

function buildStorageState(language) {
  const preferences = {
    name: "device\\persist:preferences",
    value: JSON.stringify({ language: JSON.stringify(language) }),
  };
  return {
    cookies: [],
    origins: [{ origin: APP_URL, localStorage: [preferences] }],
  };
}

/** One installation of the app, in its own browser context. Its finders match what is on screen. */
export class Device {
  /** `language` is null for a fresh install. Other options go to the browser context. */
  static async create(browser, { language = "en", ...contextOptions } = {}) {
    const context = await browser.newContext({
      baseURL: APP_URL,
      viewport: { width: 390, height: 844 },
      // Not the town's zone, so that every test also checks the use of town time.
      timezoneId: "America/New_York",
      permissions: [
        "geolocation",
        "notifications",
        "clipboard-read",
        "clipboard-write",
      ],
      geolocation: {
        latitude: town.centre.lat,
        longitude: town.centre.lon,
        accuracy: 10,
      },
      storageState: language ? buildStorageState(language) : undefined,
      ...contextOptions,
    });
    await context.addInitScript(`globalThis.backendIndex = ${BACKEND_INDEX}`);
    return new Device(context, await context.newPage());
  }

  constructor(context, page) {
    this.context = context;
    this.page = page;
  }

  /** Starts the app on the link `path`, killing it first if it runs. */
  async launch(path = "/") {
    // Going to the current address would be a reload, which bypasses the cache that offline tests need.
    if (this.page.url() === APP_URL + path) await this.page.goto("about:blank");
    await this.page.goto(path);
  }

  findRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  findButton(name) {
    return this.findRole("button", name);
  }

  findField(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  findText(text) {
    // An inactive tab stays laid out beneath the active one.
    const outsideInactiveTabs = this.page.locator(":not([aria-hidden=true] *)");
    return this.page
      .getByText(text, { exact: true })
      .and(outsideInactiveTabs)
      .filter({ visible: true });
  }

  /** Presses the button `name`; the last one, since a dialog comes last in the document. */
  press(name) {
    return this.findButton(name).last().click();
  }

  choose(name) {
    return this.findRole("radio", name).last().click();
  }

  openTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.findField(label).fill(value);
  }

  /** `files` maps each file name to its bytes. */
  async pickFiles(buttonName, files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.press(buttonName),
    ]);
    await chooser.setFiles(
      Object.entries(files).map(([name, buffer]) => ({
        name,
        buffer,
        mimeType: name.endsWith(".jpg") ? "image/jpeg" : "text/plain",
      })),
    );
  }

  async downloadText(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.press(buttonName),
    ]);
    return Buffer.concat(
      await (await download.createReadStream()).toArray(),
    ).toString();
  }

  /** Presses a button and returns the URL that it would hand to the system. */
  async captureOpenedUrl(buttonName) {
    await this.findButton(buttonName).waitFor();
    await this.page.evaluate(() => {
      window.open = (url) => (window.openedUrl = String(url));
      window.navigation.onnavigate = (event) => {
        if (event.destination.sameDocument) return;
        window.openedUrl = event.destination.url;
        event.preventDefault();
      };
    });
    await this.press(buttonName);
    return this.page.evaluate(() => window.openedUrl);
  }

  async signIn({ email, password }) {
    await this.fillFields({ "E-mail": email, Password: password });
    await this.press("Sign in");
  }

  async goOffline() {
    await this.context.setOffline(true);
    await this.findText("Offline").waitFor();
  }

  goOnline() {
    return this.context.setOffline(false);
  }

  dumpStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** Waits for the anonymous sign-in and returns its uid. */
  async getDeviceId() {
    const user = await this.page.waitForFunction(() =>
      localStorage.getItem("firebase:authUser:emulator:device"),
    );
    return JSON.parse(await user.jsonValue()).uid;
  }
}
