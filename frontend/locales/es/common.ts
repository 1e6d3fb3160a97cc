import type { Translations } from "@/locales/en"

export const common: Translations["common"] = {}
