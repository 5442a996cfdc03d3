import { town } from "../../../domain/town.js";
import { DAY_MS, HOUR_MS } from "../../../domain/townTime.js";

export const NOW = Date.parse("2027-09-15T10:00:00+02:00");
export const NEW_REFERENCE = "R-2027-00043";

const IMAGE_URL = "image?id=0b0e7c52-5f0c-4d55-9a55-3f1c2f6f1a10";
const common = {
  status: "published",
  ownerId: "member",
  updatedAt: NOW - DAY_MS,
};

export const staffMember = {
  id: "member",
  email: "agent@example.org",
  roles: ["editor", "handler"],
};

export const article = {
  ...common,
  id: "article",
  title: "La halle rouvre",
  body: `Le marché revient sous la **halle**.\n\n## Horaires\n\n- Le *mardi*\n- Le [samedi](https://example.org)\n\n![La charpente](${IMAGE_URL})`,
  category: town.newsCategories[0].key,
  publishedAt: NOW - DAY_MS,
  imageUrl: IMAGE_URL,
  imageAlt: "La halle",
};

export const concert = {
  ...common,
  ...town.centre,
  id: "concert",
  title: "Concert de rentrée",
  description: "Avec l’harmonie municipale.",
  category: town.eventCategories[0].key,
  place: "Salle des fêtes",
  startAt: Date.parse("2027-09-15T20:30:00+02:00"),
  endAt: Date.parse("2027-09-15T22:00:00+02:00"),
  allDay: false,
  isAssociation: true,
};

export const festival = {
  ...concert,
  id: "festival",
  title: "Journées du patrimoine",
  startAt: Date.parse("2027-09-17T00:00:00+02:00"),
  endAt: Date.parse("2027-09-21T00:00:00+02:00"),
  allDay: true,
};

export const guideEntry = {
  ...common,
  ...town.centre,
  id: "library",
  name: "Médiathèque",
  category: "service",
  description: "Prêt gratuit pour les habitants.",
  address: "3 rue Foch",
  phone: town.townHall.phone,
};

export const infoPage = {
  ...common,
  id: "waste",
  title: "Collecte des déchets",
  body: "Sortez les bacs le lundi soir.",
  order: 1,
};

export const mayor = {
  ...common,
  id: "mayor",
  displayName: "Camille Durand",
  role: "mayor",
  delegation: "Finances",
  photoUrl: IMAGE_URL,
  order: 1,
};

export const webIssue = {
  ...common,
  id: "autumn",
  number: 12,
  title: "Numéro d’automne",
  publishedAt: NOW - DAY_MS,
  coverUrl: IMAGE_URL,
  viewerUrl: "https://example.org/magazine/12",
};

export const pdfIssue = {
  ...webIssue,
  id: "summer",
  number: 11,
  title: "Numéro d’été",
  viewerUrl: "https://example.org/magazine/11.PDF?download=0",
};

export const content = {
  news: [article],
  events: [concert, festival],
  guide: [guideEntry],
  infoPages: [infoPage],
  team: [mayor],
  magazine: [webIssue, pdfIssue],
};

export const reportEvent = {
  id: "event",
  type: "status",
  toStatus: "in_progress",
  publicReply: "Une équipe passera jeudi.",
  staffId: staffMember.id,
  at: NOW - HOUR_MS,
};

export const report = {
  ...town.centre,
  id: "report",
  reference: "R-2027-00042",
  category: "lighting",
  description: "Lampadaire éteint rue Foch",
  status: "in_progress",
  accuracyM: 12,
  contactEmail: "habitant@example.org",
  photoUrls: [IMAGE_URL],
  history: [{ ...reportEvent, status: reportEvent.toStatus }],
  createdAt: NOW - DAY_MS,
  updatedAt: NOW - HOUR_MS,
};

export const worksAlert = {
  id: "alert",
  topicKey: "works",
  title: "Rue Foch fermée",
  body: "Déviation par le quai.",
  contentType: "news",
  contentId: article.id,
  sentAt: NOW - HOUR_MS,
  deliveredAt: NOW - HOUR_MS,
};

export const forecast = {
  fetchedAt: new Date(NOW).toISOString(),
  expiresAt: new Date(NOW + HOUR_MS).toISOString(),
  hours: Array.from({ length: 8 }, (_, index) => ({
    time: new Date(NOW + 6 * index * HOUR_MS).toISOString(),
    tempC: 17 + index,
    windMs: 3,
    precipMm: 0.4,
    symbol: "partlycloudy_day",
  })),
};
