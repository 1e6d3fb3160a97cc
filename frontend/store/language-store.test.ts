import { createI18n } from "@/locales"
import { createFakeServices } from "@/test/fake-services"

import { createLanguageStore } from "./language-store"

it.each([
  ["pt", "pt"],
  ["en", null],
] as const)("restores %s after the override is set to %s", async (expected, override) => {
  const services = createFakeServices()
  const { setOverride } = createLanguageStore(services, createI18n("en")).getState()
  await setOverride("es")
  await setOverride(override)

  const i18n = createI18n("es")
  await createLanguageStore(services, i18n).getState().restoreLanguage()
  expect(i18n.language).toBe(expected)
})
