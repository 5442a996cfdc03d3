import "../../emulator/environment.js";
import { test as baseTest, expect } from "@playwright/test";
import { STAFF_LOGINS } from "../../../dev/logins.js";
import { startStandInServer } from "../../../dev/server/startStandInServer.js";
import { addStaffMember } from "../../../scripts/staff/accounts.js";
import { resetBackend } from "../../support/backend.js";
import { Device } from "../../support/Device.js";

export { expect };

// Each test starts with an empty backend, and fails on any uncaught error in a page.
export const test = baseTest.extend({
  /** Whether the weather provider and the magazine site answer. */
  hasStandInServer: [false, { option: true }],

  createDevice: async ({ browser, hasStandInServer }, provide) => {
    await resetBackend();
    const cleanups = [];
    if (hasStandInServer)
      await startStandInServer({
        onCleanup: (cleanup) => cleanups.push(cleanup),
      });
    const pageErrors = [];
    await provide(async (options) => {
      const device = await Device.create(browser, options);
      device.page.on("pageerror", (error) => pageErrors.push(error.stack));
      cleanups.push(() => device.context.close());
      return device;
    });
    await Promise.all(cleanups.map((cleanup) => cleanup()));
    expect(pageErrors).toEqual([]);
  },

  resident: async ({ createDevice }, provide) => provide(await createDevice()),

  /** Creates one of STAFF_LOGINS and signs it in on a new device, at `path`. The device gains a `staffId`. */
  openAsStaff: ({ createDevice }, provide) =>
    provide(async (loginName, path, options) => {
      const device = await createDevice(options);
      [device.staffId] = await Promise.all([
        addStaffMember(STAFF_LOGINS[loginName]),
        device.launch(path),
      ]);
      await device.signIn(STAFF_LOGINS[loginName]);
      await device.findField("Password").waitFor({ state: "detached" });
      return device;
    }),
});
