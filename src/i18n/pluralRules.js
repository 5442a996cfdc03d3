// Hermes has no Intl.PluralRules, which i18next requires. This polyfill holds only the app's languages.
import createPluralRules from "intl-pluralrules/factory";
import {
  en as englishCategories,
  fr as frenchCategories,
} from "make-plural/pluralCategories";
import { en, fr } from "make-plural/plurals";

const SELECTORS = { en, fr };
const CATEGORIES = { en: englishCategories, fr: frenchCategories };

Intl.PluralRules ??= createPluralRules(
  Intl.NumberFormat,
  (language) => SELECTORS[language],
  (language) => CATEGORIES[language].cardinal,
  // No text has a range of numbers.
  () => undefined,
);
