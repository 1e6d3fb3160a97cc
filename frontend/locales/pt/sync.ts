import type { Translations } from "@/locales/en"

export const sync: Translations["sync"] = {}
