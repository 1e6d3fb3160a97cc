import "intl-pluralrules"

import { createInstance, type i18n, type TFunction } from "i18next"

import { en } from "./en"
import { es } from "./es"
import { pt } from "./pt"

export const LANGUAGES = ["en", "es", "pt"] as const

export type Language = (typeof LANGUAGES)[number]

export type Translate = TFunction

/** Each name is in its own language, so that a seller can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  pt: "Português (Brasil)",
}

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split("-")[0]),
  )
  return supportedLanguages[0] ?? "en"
}

export function createI18n(language: Language): i18n {
  const instance = createInstance()
  void instance.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, es: { translation: es }, pt: { translation: pt } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  })
  return instance
}
