import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "@shared/vocabulary";
import { announceLanguage } from "../device/announce-language";
import { TEXTS } from "./texts";

declare module "i18next" {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: { translation: { [Key in keyof typeof TEXTS]: (typeof TEXTS)[Key][0] } };
  }
}

const deviceLanguage = (): Language => (getLocales()[0].languageCode === "da" ? "da" : "en");

const column = (at: 0 | 1) => ({
  translation: Object.fromEntries(Object.entries(TEXTS).map(([key, pair]) => [key, pair[at]])),
});

void i18next.use(initReactI18next).init({
  resources: { en: column(0), da: column(1) },
  lng: deviceLanguage(),
  initAsync: false,
  keySeparator: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const language = (): Language => (i18next.language === "da" ? "da" : "en");

announceLanguage(language());

/** A chosen language beats the device's. */
export function speak(chosen: Language = deviceLanguage()): void {
  if (chosen !== i18next.language) void i18next.changeLanguage(chosen);
  announceLanguage(chosen);
}

export const { t } = i18next;
