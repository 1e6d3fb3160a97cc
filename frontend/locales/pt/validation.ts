import type { Translations } from "@/locales/en"

export const validation: Translations["validation"] = {}
