import type { Result } from "./result"
import { normalizeNumericText } from "./text-numeric"

export type MinutesError = "required" | "malformed" | "out_of_range"

/** A signed integer, plain or with grouped thousands, then an optional word for minutes. */
const MINUTES = /^([+-]? ?(?:\d+|[1-9]\d{0,2}[., ]\d{3})) ?(?:m|mins?|minut[eo]s?|')?[.,]?$/

/** Parses a whole number of minutes within the inclusive `range`. Other units are malformed. */
export function parseMinutes(
  input: string,
  range: { min: number; max: number },
): Result<number, MinutesError> {
  const text = normalizeNumericText(input)
  if (text === "") return { ok: false, error: "required" }

  const numberText = MINUTES.exec(text)?.[1]
  if (numberText === undefined) return { ok: false, error: "malformed" }

  const minutes = Number(numberText.replace(/[., ]/g, ""))
  if (minutes < range.min || minutes > range.max) return { ok: false, error: "out_of_range" }
  return { ok: true, value: minutes }
}
