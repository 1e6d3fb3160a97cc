import type { Translations } from "@/locales/en"

export const settings: Translations["settings"] = {}
