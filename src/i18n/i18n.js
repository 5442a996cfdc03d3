import "./pluralRules.js";
import { createInstance } from "i18next";
import { REPORT_LABELS } from "../../domain/reports/labels.js";
import { town } from "../../domain/town.js";
import englishFiles from "./en/index.js";
import frenchFiles from "./fr/index.js";

export const LANGUAGES = ["fr", "en"];
export const DEFAULT_LANGUAGE = "fr";

// Each file has its own top-level keys, and may add to `errors`.
function buildResources(files, reportLabels) {
  const errors = Object.assign({}, ...files.map((file) => file.errors));
  return { translation: Object.assign({}, ...files, { errors, reportLabels }) };
}

export const i18n = createInstance();

i18n.init({
  lng: DEFAULT_LANGUAGE,
  initAsync: false,
  resources: {
    fr: buildResources(frenchFiles, REPORT_LABELS.fr),
    en: buildResources(englishFiles, REPORT_LABELS.en),
  },
  // React renders translations as text, never as markup.
  interpolation: { escapeValue: false, defaultVariables: { town: town.name } },
});
