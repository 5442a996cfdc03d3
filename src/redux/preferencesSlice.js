import { createSlice } from "@reduxjs/toolkit";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../i18n/i18n.js";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { language: DEFAULT_LANGUAGE },
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
    },
  },
  selectors: {
    selectLanguage: ({ language }) =>
      LANGUAGES.includes(language) ? language : DEFAULT_LANGUAGE,
  },
});

export const { languageChosen } = preferencesSlice.actions;
export const { selectLanguage } = preferencesSlice.selectors;
