import type { Translations } from "@/locales/en"

export const messages: Translations["messages"] = {}
