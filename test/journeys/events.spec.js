import { toInstant } from "../../domain/townTime.js";
import { seedContent } from "../support/fixtures.js";
import { expect, test } from "./support/journey.js";

function buildEvent(title, day, overrides) {
  return {
    title,
    startAt: toInstant(day, "14:00"),
    endAt: toInstant(day, "16:00"),
    ...overrides,
  };
}

async function openEventsOn(device, day) {
  await device.page.clock.install({ time: toInstant(day, "09:00") });
  await device.launch("/events");
}

const FESTIVAL = {
  id: "festival",
  title: "Festival",
  allDay: true,
  startAt: toInstant("2027-09-17"),
  endAt: toInstant("2027-09-21"),
};

test("events keep their town time across a clock change, on a phone in New York", async ({
  resident,
}) => {
  await seedContent("events", [
    buildEvent("Avant", "2027-10-26"),
    buildEvent("Après", "2027-11-02"),
  ]);
  await openEventsOn(resident, "2027-10-26");
  await expect(resident.findButton(/Avant/)).toContainText("26 October, 14:00");
  await resident.press("Next week");
  await expect(resident.findButton(/Après/)).toContainText("2 November, 14:00");
});

test("an all-day event from 17 to 20 September is on those four days only", async ({
  resident,
}) => {
  await seedContent("events", [FESTIVAL]);
  await openEventsOn(resident, "2027-09-16");
  await expect(resident.findRole("radio", /1 event$/)).toHaveText([
    /17/,
    /18/,
    /19/,
  ]);
  await resident.press("Next week");
  await expect(resident.findRole("radio", /1 event$/)).toHaveText([/20/]);
});

test("Add to calendar gives the same four days", async ({ resident }) => {
  await seedContent("events", [FESTIVAL]);
  await resident.launch("/events/festival");
  expect(await resident.downloadText("Add to calendar")).toContain(
    "DTSTART;VALUE=DATE:20270917\r\nDTEND;VALUE=DATE:20270921",
  );
});

test("Open in maps hands over the coordinates", async ({ resident }) => {
  const [id] = await seedContent("events", [{ lat: 47.41, lon: 0.98 }]);
  await resident.launch(`/events/${id}`);
  expect(await resident.captureOpenedUrl("Open in maps")).toContain(
    "mlat=47.41&mlon=0.98",
  );
});

test("a swipe changes the week, and Today comes back", async ({ resident }) => {
  await openEventsOn(resident, "2027-06-09");
  await resident.findRole("radio", /^Saturday/).hover();
  const { y } = await resident.findRole("radio", /^Saturday/).boundingBox();
  await resident.page.mouse.down();
  await resident.page.mouse.move(60, y + 20, { steps: 8 });
  await resident.page.mouse.up();
  await expect(
    resident.findRole("radio", "Wednesday 16 June 2027"),
  ).toBeChecked();

  await resident.press("Today");
  await expect(
    resident.findRole("radio", "Wednesday 9 June 2027"),
  ).toBeChecked();
});

test("an empty day points to the next event that passes the filters", async ({
  resident,
}) => {
  await seedContent("events", [
    buildEvent("Match municipal", "2027-06-09", { category: "sport" }),
    buildEvent("Chorale", "2027-06-09", {
      category: "culture",
      isAssociation: true,
    }),
    buildEvent("Tournoi du club", "2027-07-03", {
      category: "sport",
      isAssociation: true,
    }),
  ]);
  await openEventsOn(resident, "2027-06-09");
  await resident.choose("Sport");
  await resident.findRole("switch", "Associations only").click();
  await resident.press("Go to Saturday 3 July");
  await expect(resident.findButton(/Tournoi du club/)).toBeVisible();
});
