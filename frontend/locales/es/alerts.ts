import type { Translations } from "@/locales/en"

export const alerts: Translations["alerts"] = {}
