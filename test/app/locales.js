import { LOCALES } from "../../src/i18n/locales.js";

export const { fr: french, en: english } = LOCALES;
