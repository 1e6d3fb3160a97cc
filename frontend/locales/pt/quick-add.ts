import type { Translations } from "@/locales/en"

export const quickAdd: Translations["quickAdd"] = {}
