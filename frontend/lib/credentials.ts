import type { Result } from "./result"
import { cleanText, countCodePoints, removeInvisibleMarks } from "./text"
import { normalizeNumericText } from "./text-numeric"

export type EmailError = "required" | "malformed"
export type PasswordError = "too_short" | "too_long"

export const SIGN_IN_CODE_LENGTH = 6
export const MIN_PASSWORD_LENGTH = 8
export const MAX_PASSWORD_LENGTH = 128
const MAX_EMAIL_LENGTH = 254

/** Catches typing mistakes before a request is sent. The server applies the full grammar. */
const EMAIL =
  /^[^ @.,;:<>()[\]\\"]+(?:\.[^ @.,;:<>()[\]\\"]+)*@(?:[\p{L}\p{M}\d-]+\.)+\p{L}[\p{L}\p{M}\d-]+$/u

/** Six digits, whole or in two halves, that are not part of a longer number or an address. */
const SIGN_IN_CODE = /\b\d{3}[ -]?\d{3}\b(?!@)/

/** Returns the lower-case address in `input`, which may be copied from a link or a contact. */
export function parseEmail(input: string): Result<string, EmailError> {
  const text = removeInvisibleMarks(cleanText(input)).normalize("NFKC").toLowerCase()
  if (text === "") return { ok: false, error: "required" }

  const email = text
    .replace(/^[^<@]*<([^<>]*)>$/, "$1")
    .replace(/^mailto:/, "")
    // Keyboards add a space after punctuation, and turn a double space into a full stop.
    .replace(/ ?@.*/, (domain) => domain.replace(/ ?([@.]) ?/g, "$1"))
    .replace(/\.$/, "")
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email)
    ? { ok: true, value: email }
    : { ok: false, error: "malformed" }
}

/** Returns the code in a pasted line of mail, or else the first six digits typed so far. */
export function extractSignInCode(text: string): string {
  const normalizedText = normalizeNumericText(text)
  const codeText = SIGN_IN_CODE.exec(normalizedText)?.[0] ?? normalizedText
  return codeText.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH)
}

export function validatePassword(password: string): PasswordError | null {
  const length = countCodePoints(password)
  if (length < MIN_PASSWORD_LENGTH) return "too_short"
  return length > MAX_PASSWORD_LENGTH ? "too_long" : null
}
