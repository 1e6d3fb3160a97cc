import type { Translations } from "@/locales/en"

export const customers: Translations["customers"] = {}
