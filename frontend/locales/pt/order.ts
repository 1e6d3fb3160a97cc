import type { Translations } from "@/locales/en"

export const order: Translations["order"] = {}
