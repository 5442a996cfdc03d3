// An invented town that shares no value with the one in town/.
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";

export const SECOND_TOWN = {
  name: "L’Étang-des-Filaos",
  app: {
    name: "Filaos & vous",
    scheme: "filaos",
    iosBundleId: "org.example.etang-filaos.app",
    androidPackage: "org.example.etang_filaos.app",
  },
  color: "#9f1239",
  timeZone: "Indian/Reunion",
  centre: { lat: -21.27, lon: 55.34 },
  townHall: {
    lat: -21.271,
    lon: 55.341,
    address: "8 allée des Paille-en-Queue, 97499 L’Étang-des-Filaos",
    email: "accueil@filaos.example.org",
    phone: "02 61 91 55 55",
    hours: { fr: "En semaine, de 8 h à 16 h", en: "Weekdays, 8:00–16:00" },
  },
  publicUrl: "https://app.filaos.example.org",
  weatherCredit: {
    name: "Station fictive du lagon",
    url: "https://meteo.filaos.example.org",
  },
  newsCategories: [{ key: "lagoon", label: { fr: "Lagon", en: "Lagoon" } }],
  eventCategories: [{ key: "music", label: { fr: "Musique", en: "Music" } }],
  alertTopics: [
    { key: "emergency", label: { fr: "Cyclones", en: "Cyclones" } },
    { key: "water", label: { fr: "Coupures d’eau", en: "Water cuts" } },
  ],
  services: [{ key: "coast", label: { fr: "Littoral", en: "Coast" } }],
  replyTemplates: [{ title: "Bien reçu", text: "Une équipe va passer." }],
  legal: {
    publisher: "Commune de L’Étang-des-Filaos",
    siret: "111 111 111 11111",
    publicationDirector: "Noé Payet",
    host: "Hébergeur fictif, 2 rue du Port, 97499 L’Étang-des-Filaos",
    dataProtectionEmail: "dpo@filaos.example.org",
    accessibilityAudit: {
      date: "2026-03-02",
      auditor: "Cabinet fictif",
      compliancePercent: 87.5,
    },
  },
  retention: { closedReportMonths: 24 },
};

const SECOND_TOWN_TILE_PATH = "13/5355/4591.png";

const TILE_MANIFEST = {
  minZoom: 13,
  maxZoom: 13,
  bounds: { south: -21.28, west: 55.33, north: -21.26, east: 55.35 },
  credit: "Plan fictif de L’Étang-des-Filaos",
};

const BOUNDARY_RING = [
  [55.33, -21.28],
  [55.35, -21.28],
  [55.34, -21.26],
  [55.33, -21.28],
];

const CREST_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
  <path d="M0 0H600V500L300 800L0 500Z" fill="#134e4a"/>
  <circle cx="300" cy="330" r="170" fill="#fde68a"/>
</svg>`;

/** Replaces `townDirectory` with the second town's files. */
export async function writeSecondTown(townDirectory) {
  const tilePath = path.join(townDirectory, "tiles", SECOND_TOWN_TILE_PATH);
  await rm(townDirectory, { recursive: true, force: true });
  await mkdir(path.dirname(tilePath), { recursive: true });

  const jsonFiles = {
    "town.json": SECOND_TOWN,
    "boundary.json": { type: "MultiPolygon", coordinates: [[BOUNDARY_RING]] },
    "tiles/manifest.json": TILE_MANIFEST,
  };
  for (const [fileName, value] of Object.entries(jsonFiles))
    await writeFile(path.join(townDirectory, fileName), JSON.stringify(value));

  await sharp(Buffer.from(CREST_SVG)).toFile(
    path.join(townDirectory, "crest.png"),
  );
  await sharp({
    create: { width: 256, height: 256, channels: 3, background: "#99f6e4" },
  }).toFile(tilePath);
}

/** Writes the second town to a temporary directory that is removed after `testContext` ends. */
export async function createTownDirectory(testContext) {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), "beffroi-town-"));
  testContext.after(() => rm(parentDirectory, { recursive: true }));
  const townDirectory = path.join(parentDirectory, "town");
  await writeSecondTown(townDirectory);
  return townDirectory;
}
