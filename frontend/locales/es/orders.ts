import type { Translations } from "@/locales/en"

export const orders: Translations["orders"] = {}
