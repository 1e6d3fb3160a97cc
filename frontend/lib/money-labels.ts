import { getCurrencyData } from "./region-data"
import { normalizeNumericText } from "./text-numeric"

const PESO_LABELS = ["peso", "pesos"]
const RUPEE_LABELS = ["rs", "rupee", "rupees"]
const SHILLING_LABELS = ["sh", "shs", "shillings"]
const CFA_FRANC_LABELS = ["f", "fr", "frs", "cfa", "francs"]

/** What sellers write for a currency, besides its code and its CLDR symbols. */
const INFORMAL_LABELS: Record<string, string[]> = {
  ARS: ["ar$", ...PESO_LABELS],
  BDT: ["tk", "taka"],
  BOB: ["boliviano", "bolivianos", ...PESO_LABELS],
  BRL: ["$", "r", "rs", "real", "reais"],
  CLP: PESO_LABELS,
  COP: ["col$", ...PESO_LABELS],
  CRC: ["colones"],
  CUP: PESO_LABELS,
  DOP: ["rd", ...PESO_LABELS],
  EGP: ["le", "ج", "جنيه"],
  ETB: ["br", "birr"],
  EUR: ["euro", "euros"],
  GHS: ["₵", "gh", "gh¢", "ghc", "cedi", "cedis"],
  GTQ: ["quetzales"],
  HNL: ["lps", "lempiras"],
  IDR: ["rupiah"],
  INR: ["रु", "रुपये", ...RUPEE_LABELS],
  KES: ["kshs", "bob", ...SHILLING_LABELS],
  LKR: RUPEE_LABELS,
  MAD: ["dh", "dhs"],
  MMK: ["ks"],
  MXN: ["mn", ...PESO_LABELS],
  MZN: ["mt", "meticais"],
  NGN: ["n", "#", "naira"],
  NIO: ["córdobas", "cordobas"],
  NPR: RUPEE_LABELS,
  PAB: ["$"],
  PEN: ["s", "sol", "soles"],
  PHP: ["p", ...PESO_LABELS],
  PKR: RUPEE_LABELS,
  PYG: ["g", "guaraníes", "guaranies"],
  THB: ["baht", "บาท"],
  TZS: ["tshs", ...SHILLING_LABELS],
  UGX: ["ushs", ...SHILLING_LABELS],
  USD: ["$us", "u$s", "dollar", "dollars", "dólar", "dolar", "dólares", "dolares"],
  UYU: ["$u", ...PESO_LABELS],
  VES: ["bs", "bolívares", "bolivares"],
  VND: ["đ", "d", "vnđ"],
  XAF: CFA_FRANC_LABELS,
  XOF: CFA_FRANC_LABELS,
  ZAR: ["rand"],
}

/** The power of ten that a word after the number stands for. */
const MULTIPLIER_EXPONENTS: Record<string, number> = {
  k: 3,
  mil: 3,
  rb: 3,
  ribu: 3,
  jt: 6,
  juta: 6,
}

/** Currencies of Spanish and Portuguese speakers. In English, "mil" is short for million. */
const MIL_CURRENCIES =
  "AOA ARS BOB BRL CLP COP CRC CUP DOP GTQ HNL MXN MZN NIO PEN PYG UYU VES".split(" ")

export const MULTIPLIER_WORDS = Object.keys(MULTIPLIER_EXPONENTS)

/** Whether `text` names `currency`, ignoring case, spaces and the "." or ".-" of an abbreviation. */
export function isCurrencyLabel(text: string, currency: string): boolean {
  const { symbol, localSymbols } = getCurrencyData(currency)
  const labels = [currency, symbol, ...localSymbols, ...(INFORMAL_LABELS[currency] ?? [])]
  const key = getLabelKey(text)
  return key !== "" && labels.some((label) => getLabelKey(label) === key)
}

/** Returns the power of ten of `word`, or null when it has two meanings with `currency`. */
export function getMultiplierExponent(word: string, currency: string): number | null {
  // K is also the symbol of the kwacha, the kina and the kyat.
  if (isCurrencyLabel(word, currency)) return null
  if (word === "mil" && !MIL_CURRENCIES.includes(currency)) return null
  return MULTIPLIER_EXPONENTS[word] ?? null
}

function getLabelKey(label: string): string {
  return normalizeNumericText(label).replace(/\.-?| /g, "")
}
