import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import * as de from "./de";
import * as en from "./en";
import type { Language } from "../types/records";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function toLanguage(languageCode: string | null | undefined): Language {
  return languageCode === "de" ? "de" : "en";
}

function getDeviceLanguage(): Language {
  return toLanguage(getLocales()[0].languageCode);
}

/** `null` follows the device. */
export function applyLanguage(preferredLanguage: Language | null): void {
  const language = preferredLanguage ?? getDeviceLanguage();
  if (language !== i18next.language) {
    void i18next.changeLanguage(language);
  }
}

void i18next.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: { en: { translation: { ...en } }, de: { translation: { ...de } satisfies typeof en } },
  initAsync: false,
  // React renders text as text; HTML templates escape it themselves.
  interpolation: { escapeValue: false },
});
