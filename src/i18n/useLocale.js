import { createContext, use } from "react";

export const LocaleContext = createContext(null);

/** Returns the entry of LOCALES for the current language. */
export function useLocale() {
  return use(LocaleContext);
}
