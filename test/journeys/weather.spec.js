import { HOUR_MS, MINUTE_MS } from "../../domain/townTime.js";
import { expect, test } from "./support/journey.js";

test.use({ hasStandInServer: true });

test.beforeEach(async ({ resident }) => {
  await resident.launch("/weather");
  await resident.findText("Updated just now").waitFor();
});

test("the forecast has 48 hours, then 7 days", async ({ resident }) => {
  await expect(resident.findRole("img", /km\/h/)).toHaveCount(48);
  await expect(resident.findText(/° \/ /)).toHaveCount(7);
});

test("before its expiry, the forecast is not requested again", async ({
  resident,
}) => {
  const requestedUrls = [];
  resident.page.on("request", (request) => requestedUrls.push(request.url()));
  await resident.launch("/");
  await resident.findText("Updated just now").waitFor();
  await resident.press("Refresh");
  await expect(resident.findButton("Refresh")).toBeEnabled();
  expect(requestedUrls.filter((url) => url.includes("getWeather"))).toEqual([]);
});

test("when the call fails, a two-hour-old forecast is shown with its age", async ({
  resident,
}) => {
  await resident.context.route(/getWeather/, (route) => route.abort());
  await resident.page.clock.install({
    time: Date.now() + 2 * HOUR_MS + MINUTE_MS,
  });
  await Promise.all([
    resident.page.waitForRequest(/getWeather/),
    resident.launch("/weather"),
  ]);

  await expect(resident.findText("Updated 2 h ago")).toBeVisible();
  await expect(resident.findRole("img", /km\/h/)).toHaveCount(48);
});
