const ALPHABET = "abcdefghijklmnopqrstuvwxyz"

/** Decorative alphabets of profile names that Unicode normalization leaves unchanged. */
const DECORATIVE_ALPHABETS = [
  "ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘꞯʀꜱᴛᴜᴠᴡxʏᴢ",
  "🅐🅑🅒🅓🅔🅕🅖🅗🅘🅙🅚🅛🅜🅝🅞🅟🅠🅡🅢🅣🅤🅥🅦🅧🅨🅩",
  "🅰🅱🅲🅳🅴🅵🅶🅷🅸🅹🅺🅻🅼🅽🅾🅿🆀🆁🆂🆃🆄🆅🆆🆇🆈🆉",
]

const PLAIN_LETTERS = new Map(
  DECORATIVE_ALPHABETS.flatMap((alphabet) =>
    [...alphabet].map((letter, index) => [letter, ALPHABET.charAt(index)] as const),
  ),
)

/** Lower-case letters whose stroke, hook or ligature has no Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = {
  æ: "ae",
  ɓ: "b",
  đ: "d",
  ð: "d",
  ɗ: "d",
  ɛ: "e",
  // Small-capital name generators borrow this Cyrillic letter for F.
  ғ: "f",
  ı: "i",
  ƙ: "k",
  ł: "l",
  ŋ: "n",
  ø: "o",
  ɔ: "o",
  œ: "oe",
  ß: "ss",
}

const NON_ASCII_CHARACTER = /[^ -~]/gu

/** Latin accents and Arabic vowel marks. Indic and Thai vowel signs are spelling, so they stay. */
const ACCENT = /[\u0300-\u036f\u064b-\u0652\u20d0-\u20ff]/g

/** Replaces script, bold, circled and small-capital letters with plain ones, keeping accents. */
export function replaceDecorativeLetters(text: string): string {
  return (
    text
      // NFKC would append the letters "TM" to the name.
      .replace(/™/g, "")
      .normalize("NFKC")
      .replace(NON_ASCII_CHARACTER, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
  )
}

export function removeAccents(lowerCaseText: string): string {
  return lowerCaseText
    .normalize("NFD")
    .replace(ACCENT, "")
    .replace(NON_ASCII_CHARACTER, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize("NFC")
}
