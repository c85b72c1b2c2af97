import { createInstance, type TFunction } from "i18next";

import * as de from "../../locales/de";
import * as en from "../../locales/en";

export type Translate = TFunction;

export function loadTranslations(locale: string | undefined): Promise<Translate> {
  return createInstance().init({
    lng: locale?.startsWith("de") ? "de" : "en",
    resources: { en: { translation: { ...en } }, de: { translation: { ...de } } },
    interpolation: { escapeValue: false },
  });
}
