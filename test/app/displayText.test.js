import { describe, test } from "node:test";
import { expect } from "expect";
import { describeAlert } from "../../src/features/alerts/alertText.js";
import { describeEventTime } from "../../src/features/events/eventText.js";
import {
  describeSymbol,
  formatPrecipitation,
  formatTemperature,
  formatWind,
} from "../../src/features/weather/weatherText.js";
import { english, french } from "./locales.js";
import { SYMBOL_CODES } from "./symbolCodes.js";

describe("an event's time", () => {
  for (const [start, end, allDay, expected] of [
    [
      "2027-06-21T21:00+02:00",
      "2027-06-22T00:00+02:00",
      false,
      "Lundi 21 juin, de 21:00 à 00:00",
    ],
    [
      "2027-11-02T14:00+01:00",
      "2027-11-02T14:00+01:00",
      false,
      "Mardi 2 novembre, 14:00",
    ],
    [
      "2027-12-31T21:00+01:00",
      "2028-01-01T02:00+01:00",
      false,
      "Du vendredi 31 décembre à 21:00 au samedi 1er janvier à 02:00",
    ],
    [
      "2027-10-31T00:00+02:00",
      "2027-11-01T00:00+01:00",
      true,
      "Dimanche 31 octobre, toute la journée",
    ],
    [
      "2027-09-17T00:00+02:00",
      "2027-09-21T00:00+02:00",
      true,
      "Du vendredi 17 septembre au lundi 20 septembre",
    ],
  ]) {
    test(expected, () => {
      const event = {
        startAt: Date.parse(start),
        endAt: Date.parse(end),
        allDay,
      };
      expect(describeEventTime(event, french).replace(/\s/g, " ")).toBe(
        expected,
      );
    });
  }
});

describe("the weather", () => {
  for (const { language, t } of [french, english]) {
    test(`each of the 41 conditions has its own words in ${language}`, () => {
      const descriptions = new Set(
        SYMBOL_CODES.map((code) => describeSymbol(code, t)),
      );
      for (const description of descriptions)
        expect(description).toMatch(/^\p{Lu}[\p{Ll} ,]+$/u);
      expect(descriptions.size).toBe(41);
    });
  }

  test("the format's misspelt code is read as light snow", () => {
    expect(describeSymbol("lightssnowshowersandthunder_day", english.t)).toBe(
      "Light snow showers and thunder",
    );
  });

  test("an unknown code has no words", () => {
    expect(describeSymbol("sandstorm", french.t)).toBe("");
  });

  test("-0.4 °C has no minus sign", () => {
    expect(formatTemperature(-0.4)).toBe("0°");
  });

  test("wind is in km/h", () => {
    expect(formatWind(10)).toBe("36\u00a0km/h");
  });

  test("precipitation uses the language's decimal separator", () => {
    expect(formatPrecipitation(0.1 + 0.7, "fr")).toBe("0,8\u00a0mm");
    expect(formatPrecipitation(0.1 + 0.7, "en")).toBe("0.8\u00a0mm");
  });
});

describe("an alert", () => {
  const update = {
    topicKey: "report",
    title: "R-2027-00042",
    reportStatus: "rejected",
  };

  test("keeps the editor's text and translates the topic", () => {
    const text = { title: "{{town}}", body: "$t(tabs.home)" };
    expect(describeAlert({ topicKey: "emergency", ...text }, english)).toEqual({
      topicLabel: "Emergencies",
      ...text,
    });
  });

  test("about a report gives its reference, status and reply", () => {
    expect(
      describeAlert({ ...update, body: "Voie privée" }, english),
    ).toMatchObject({ title: "R-2027-00042 · Rejected", body: "Voie privée" });
  });

  test("about a report has a sentence when there is no reply", () => {
    expect(describeAlert({ ...update, body: null }, french).body).toBe(
      "La mairie a mis à jour votre signalement.",
    );
  });
});
