import "../emulator/environment.js";
import { randomUUID } from "node:crypto";
import { writePastReports } from "../../dev/server/writePastReports.js";
import { TOPIC_KEYS } from "../../domain/alerts.js";
import { buildContentData } from "../../domain/content/document.js";
import { CONTENT_TYPES } from "../../domain/content/types.js";
import { buildImageUrl } from "../../domain/images.js";
import { splitIntoChunks } from "../../domain/lists.js";
import { town } from "../../domain/town.js";
import { DAY_MS, HOUR_MS } from "../../domain/townTime.js";
import { storeContentImage } from "../../functions/src/images/contentImages.js";
import { firestore } from "./backend.js";
import { createBase64Jpeg } from "./photos.js";

const now = Date.now();

/** The smallest valid fields of each content type. */
export const CONTENT_FIELDS = {
  news: {
    title: "Travaux rue Foch",
    body: "La rue est fermée.",
    category: town.newsCategories[0].key,
    publishedAt: now - DAY_MS,
  },
  events: {
    title: "Concert",
    category: town.eventCategories[0].key,
    startAt: now + DAY_MS,
    endAt: now + DAY_MS + HOUR_MS,
    allDay: false,
    isAssociation: false,
  },
  guide: { name: "Médiathèque", category: "service" },
  infoPages: { title: "Collecte des déchets", body: "Le mardi matin." },
  team: { displayName: "Camille Durand", role: "deputy" },
  magazine: {
    number: 12,
    title: "Hiver",
    publishedAt: now - DAY_MS,
    coverUrl: buildImageUrl(randomUUID()),
    viewerUrl: "https://example.org/12.pdf",
  },
};

export function buildReportInput(overrides) {
  return {
    id: randomUUID(),
    category: "pothole",
    description: "Trou profond rue Foch",
    ...town.centre,
    photos: [],
    ...overrides,
  };
}

export function buildAlertInput(overrides) {
  return {
    id: randomUUID(),
    topicKey: "works",
    title: "Rue Foch fermée",
    body: "Déviation par le quai.",
    ...overrides,
  };
}

async function writeDocuments(collectionId, documents) {
  for (const chunk of splitIntoChunks(documents, 400)) {
    const batch = firestore.batch();
    for (const { id, ...data } of chunk)
      batch.set(firestore.collection(collectionId).doc(id), data);
    await batch.commit();
  }
  return documents.map(({ id }) => id);
}

/** Writes one published item for each of `overridesList`, and returns their ids. */
export function seedContent(contentType, overridesList = [{}]) {
  const documents = overridesList.map((overrides, order) => ({
    id: randomUUID(),
    status: "published",
    ownerId: "colleague",
    updatedAt: new Date(),
    ...(CONTENT_TYPES[contentType].isOrdered && { order }),
    ...buildContentData(contentType, {
      ...CONTENT_FIELDS[contentType],
      ...overrides,
    }),
  }));
  return writeDocuments(contentType, documents);
}

/** Writes one registration with every topic for each of `overridesList`, and returns their ids. */
export function seedDevices(overridesList) {
  const defaults = {
    topics: TOPIC_KEYS,
    masterEnabled: true,
    updatedAt: new Date(),
  };
  return writeDocuments(
    "devices",
    overridesList.map((overrides) => ({
      id: randomUUID(),
      ...defaults,
      ...overrides,
    })),
  );
}

export function seedReports(overridesList = [{}]) {
  const { id, ...defaults } = buildReportInput({ createdAt: Date.now() });
  return writePastReports(
    overridesList.map((overrides) => ({ ...defaults, ...overrides })),
    "former-handler",
  );
}

/** Records that `deviceId` sent `reportCount` reports at `sentAt`. */
export function seedQuota(deviceId, reportCount, sentAt = Date.now()) {
  return firestore
    .doc(`reportQuotas/${deviceId}`)
    .set({ sentTimes: Array(reportCount).fill(new Date(sentAt)) });
}

/** Stores a 640×480 content image and returns its URL. */
export async function seedImage() {
  return storeContentImage(await createBase64Jpeg());
}
