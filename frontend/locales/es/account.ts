import type { Translations } from "@/locales/en"

export const account: Translations["account"] = {}
