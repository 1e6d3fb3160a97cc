import type { Translations } from "@/locales/en"

export const search: Translations["search"] = {}
