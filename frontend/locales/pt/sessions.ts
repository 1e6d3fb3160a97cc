import type { Translations } from "@/locales/en"

export const sessions: Translations["sessions"] = {}
