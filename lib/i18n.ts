// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Language } from "@/lib/api/types";
import { usePreferenceStore } from "@/lib/stores/preferenceStore";
import en from "@/locales/en.json";
import hi from "@/locales/hi.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en }, hi: { translation: hi satisfies typeof en } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export async function restoreLanguage(): Promise<void> {
  const deviceLanguage = getLocales()[0]?.languageCode === "hi" ? "hi" : "en";
  await i18n.changeLanguage(usePreferenceStore.getState().language ?? deviceLanguage);
}

export function setLanguage(language: Language): void {
  usePreferenceStore.setState({ language });
  void i18n.changeLanguage(language);
}
