import { describe, test } from "node:test";
import { expect } from "expect";
import {
  acceptsTopic,
  buildPushPayload,
  newAlertSchema,
  TOPIC_KEYS,
} from "../../domain/alerts.js";
import { findReasons } from "./reasons.js";

const PAYLOAD = {
  topicKey: "works",
  title: "Rue barrée",
  body: "Jusqu’à 18 h",
};

function findAlertReasons(fields) {
  return findReasons(newAlertSchema, {
    id: "3f0c1a52-7b1e-4c55-9d0a-6a2f8e41b7c3",
    ...PAYLOAD,
    ...fields,
  });
}

function listAcceptedTopics(subscription) {
  return [...TOPIC_KEYS, "report"].filter((key) =>
    acceptsTopic(subscription, key),
  );
}

describe("a new alert", () => {
  for (const [name, character] of Object.entries({
    letters: "a",
    emoji: "🚧",
    "decomposed letters": "e\u0301",
  })) {
    test(`holds 65 and 180 ${name}`, () => {
      expect(
        findAlertReasons({
          title: character.repeat(65),
          body: character.repeat(180),
        }),
      ).toEqual({});
    });

    test(`is refused with 66 and 181 ${name}`, () => {
      expect(
        findAlertReasons({
          title: character.repeat(66),
          body: character.repeat(181),
        }),
      ).toEqual({ title: "tooLong", body: "tooLong" });
    });
  }

  test("cannot use the topic of report updates", () => {
    expect(findAlertReasons({ topicKey: "report" })).toEqual({
      topicKey: "invalid",
    });
  });

  test("links with both a type and an id, or not at all", () => {
    expect(findAlertReasons({ contentType: "news", contentId: "a" })).toEqual(
      {},
    );
    expect(findAlertReasons({ contentType: "news" })).toEqual({
      contentId: "invalid",
    });
    expect(findAlertReasons({ contentId: "a" })).toEqual({
      contentId: "invalid",
    });
  });

  test("has a payload that does not name its sender", () => {
    expect(buildPushPayload({ ...PAYLOAD, sentBy: "editor" })).toEqual(PAYLOAD);
  });
});

describe("a subscription", () => {
  test("receives its topics, emergencies and report updates", () => {
    expect(
      listAcceptedTopics({ topics: ["civic"], masterEnabled: true }),
    ).toEqual(["emergency", "civic", "report"]);
  });

  test("receives nothing once the master switch is off", () => {
    expect(
      listAcceptedTopics({ topics: TOPIC_KEYS, masterEnabled: false }),
    ).toEqual([]);
  });
});
