import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { expect } from "expect";
import sharp from "sharp";
import {
  buildSampleContent,
  buildSampleReports,
  ILLUSTRATION_NAMES,
  renderIllustration,
  renderMagazineIssue,
} from "../../dev/samples/index.js";
import {
  getDayInterval,
  overlapsInterval,
} from "../../domain/content/events.js";
import { CONTENT_TYPES } from "../../domain/content/types.js";
import { buildImageUrl } from "../../domain/images.js";
import { newReportSchema } from "../../domain/reports/schemas.js";
import { listNextStatuses } from "../../domain/reports/status.js";
import { formatInstant } from "../../domain/timeFormat.js";
import { getTownDay, listDays, toInstant } from "../../domain/townTime.js";
import { validateInput } from "../../domain/validation.js";

const NOW = toInstant("2027-01-08", "10:00");

// Both ends of every weekday, across a clock change and a month boundary.
const LOAD_INSTANTS = listDays("2027-03-26", 7).flatMap((day) => [
  toInstant(day, "00:01"),
  toInstant(day, "23:59"),
]);

function buildContent(overrides) {
  return buildSampleContent({
    now: NOW,
    getImageUrl: () => buildImageUrl(randomUUID()),
    getMagazineUrl: (number) => `https://magazine.example.org/${number}`,
    ...overrides,
  });
}

function serializeSamples() {
  return JSON.stringify([buildContent(), buildSampleReports(NOW)]);
}

for (const [contentType, { schema }] of Object.entries(CONTENT_TYPES)) {
  test(`${contentType} samples pass their schema`, () => {
    const items = buildContent()[contentType];
    const failures = items
      .map(({ id, fields }) => ({
        id,
        errors: validateInput(schema, fields).errors,
      }))
      .filter(({ errors }) => errors);
    expect(items.length).toBeGreaterThan(0);
    expect(failures).toEqual([]);
  });

  test(`${contentType} samples have distinct ids`, () => {
    const ids = buildContent()[contentType].map(({ id }) => id);
    expect(ids).toEqual([...new Set(ids)]);
  });
}

test("the illustrations that samples name are exactly ILLUSTRATION_NAMES", () => {
  const usedNames = new Set(
    buildSampleReports(NOW).flatMap((report) => report.illustrationNames),
  );
  buildContent({
    getImageUrl(name) {
      usedNames.add(name);
      return buildImageUrl(randomUUID());
    },
  });
  expect(usedNames).toEqual(new Set(ILLUSTRATION_NAMES));
});

test("every illustration renders as a JPEG", async () => {
  const images = await Promise.all(ILLUSTRATION_NAMES.map(renderIllustration));
  for (const image of images) {
    expect((await sharp(image).metadata()).format).toBe("jpeg");
  }
});

test("an unknown illustration name is rejected", async () => {
  await expect(renderIllustration("castle")).rejects.toThrow('"castle"');
});

test("web and e-mail addresses are under example.org", () => {
  const hosts = serializeSamples().match(/(?<=@|:\/\/)[\w.-]+/g);
  expect(hosts.filter((host) => !/(^|\.)example\.org$/.test(host))).toEqual([]);
});

test("phone numbers are in the ARCEP fiction ranges or are national emergency numbers", () => {
  const allowedPattern =
    /^((0|\+33)(26191|63998)\d{4}|15|17|18|112|115|119|3919)$/;
  const numbers = serializeSamples()
    .match(/0\d(\s\d\d){4}|(?<=tel:)[+\d]+/g)
    .map((number) => number.replace(/\s/g, ""));
  expect(numbers.filter((number) => !allowedPattern.test(number))).toEqual([]);
});

test("no news item or magazine issue is dated after now", () => {
  for (const now of LOAD_INSTANTS) {
    const { news, magazine } = buildContent({ now });
    expect(
      [...news, ...magazine].filter(({ fields }) => fields.publishedAt > now),
    ).toEqual([]);
  }
});

test("the weekly market is always on a Saturday", () => {
  const weekdays = LOAD_INSTANTS.flatMap((now) => buildContent({ now }).events)
    .filter(({ id }) => id.startsWith("marche-du-samedi"))
    .map(({ fields }) => formatInstant(fields.startAt, "weekday", "en"));
  expect(new Set(weekdays)).toEqual(new Set(["Saturday"]));
});

test("one event of the next four days is always cancelled", () => {
  for (const now of LOAD_INSTANTS) {
    const interval = getDayInterval(getTownDay(now), 4);
    const cancelledEvents = buildContent({ now }).events.filter(
      ({ status, fields }) =>
        status === "cancelled" && overlapsInterval(fields, interval),
    );
    expect(cancelledEvents).toHaveLength(1);
  }
});

test("reports pass the schema of createReport", () => {
  for (const report of buildSampleReports(NOW)) {
    const { illustrationNames, serviceKey, createdAt, changes, ...input } =
      report;
    expect(
      validateInput(newReportSchema, { ...input, id: randomUUID() }).errors,
    ).toBeUndefined();
  }
});

test("report histories use only allowed status transitions", () => {
  for (const { changes } of buildSampleReports(NOW)) {
    let status = "received";
    for (const { toStatus } of changes) {
      expect(listNextStatuses(status)).toContain(toStatus);
      status = toStatus;
    }
  }
});

test("report histories are chronological and end before now", () => {
  for (const now of LOAD_INSTANTS) {
    for (const { createdAt, changes } of buildSampleReports(now)) {
      const instants = [createdAt, ...changes.map(({ at }) => at), now];
      expect(instants).toEqual(instants.toSorted((a, b) => a - b));
    }
  }
});

test("reports are sorted oldest first", () => {
  for (const now of LOAD_INSTANTS) {
    const instants = buildSampleReports(now).map(({ createdAt }) => createdAt);
    expect(instants).toEqual(instants.toSorted((a, b) => a - b));
  }
});

test("each listed magazine issue has a page with its title", async () => {
  for (const { fields } of buildContent().magazine) {
    expect(await renderMagazineIssue(fields.number, NOW)).toContain(
      `<h1>${fields.title}</h1>`,
    );
  }
});

test("a magazine page has no script and no remote resource", async () => {
  expect(await renderMagazineIssue(48, NOW)).not.toMatch(/<script|https?:/);
});

test("an unknown magazine number gives null", async () => {
  expect(await renderMagazineIssue(1, NOW)).toBeNull();
});
