import { en } from "./en"
import { es } from "./es"
import { createI18n, resolveLanguage } from "./index"
import { pt } from "./pt"

function listPlaceholders(value: unknown, path = ""): string[] {
  if (typeof value === "string") {
    return [...new Set(value.match(/\{+\w+\}+/g))].map((name) => `${path} ${name}`)
  }
  return Object.entries(value ?? {})
    .flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`))
    .sort()
}

describe("resolveLanguage", () => {
  it("takes the first supported language of the device", () => {
    expect(resolveLanguage(["qu-BO", "es-BO", "en-US"])).toBe("es")
  })

  it("falls back to English", () => {
    expect(resolveLanguage(["id-ID"])).toBe("en")
  })
})

describe("translations", () => {
  it.each([
    ["es", es],
    ["pt", pt],
  ])("use the English placeholders in %s", (_language, translations) => {
    expect(listPlaceholders(translations)).toEqual(listPlaceholders(en))
  })

  it("keep special characters in an interpolated name literal", () => {
    const name = "Ro$& <b> {{name}} $t(common)"

    const text = createI18n("en").t("example", { defaultValue: "Hi {{name}}", name })

    expect(text).toBe(`Hi ${name}`)
  })
})
