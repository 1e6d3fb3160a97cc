import { COLORS, type ColorName } from "./colors"

const TONES = ["primary", "yellow", "red", "green", "grey"] as const
const SURFACES = ["background", "surface", "surfaceMuted"] as const
const SOFT_FILLS = TONES.map((tone) => `${tone}Soft` as const)

function buildPairs(text: ColorName, backgrounds: ColorName[]) {
  return backgrounds.map((background) => ({ text, background }))
}

const COLOR_PAIRS = [
  ...buildPairs("text", [...SURFACES, ...SOFT_FILLS, "accentSoft"]),
  ...buildPairs("textMuted", [...SURFACES, ...SOFT_FILLS, "accentSoft"]),
  ...TONES.flatMap((tone) => buildPairs(`${tone}Text`, [...SURFACES, `${tone}Soft`])),
  ...buildPairs("primary", [...SURFACES, ...SOFT_FILLS]),
  ...buildPairs("onPrimary", ["primary", "redText", "greenText"]),
  ...buildPairs("inverseText", ["inverseSurface"]),
  ...buildPairs("inversePrimary", ["inverseSurface"]),
]

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" color. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

describe.each(["light", "dark"] as const)("the %s scheme", (scheme) => {
  it.each(COLOR_PAIRS)(
    "gives $text on $background a contrast of at least 4.5",
    ({ text, background }) => {
      const luminances = [text, background].map((name) => getLuminance(COLORS[scheme][name]))
      expect(
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
      ).toBeGreaterThanOrEqual(4.5)
    },
  )
})
