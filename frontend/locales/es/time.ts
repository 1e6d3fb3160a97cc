import type { Translations } from "@/locales/en"

export const time: Translations["time"] = {}
