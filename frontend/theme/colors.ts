const light = {
  background: "#FBF7F1",
  surface: "#FFFFFF",
  surfaceMuted: "#F3EDE4",
  border: "#E9E1D5",
  fieldBorder: "#D5CBBB",
  scrim: "rgba(29, 26, 38, 0.5)",
  text: "#1D1A26",
  textMuted: "#686270",
  primary: "#4B3FD6",
  primarySoft: "#ECEAFD",
  primaryText: "#4B3FD6",
  onPrimary: "#FFFFFF",
  accent: "#F3C58C",
  accentSoft: "#FBEAD0",
  inverseSurface: "#1D1A26",
  inverseText: "#F5F2FA",
  inversePrimary: "#A59DFF",
  yellow: "#F2B01E",
  yellowSoft: "#FFF3D1",
  yellowText: "#7A5200",
  red: "#E5383B",
  redSoft: "#FDE7E6",
  redText: "#B3191F",
  green: "#1FA463",
  greenSoft: "#DFF5E8",
  greenText: "#0F6B3E",
  grey: "#9A94A3",
  greySoft: "#EFECF1",
  greyText: "#5C5666",
}

export type Colors = typeof light
export type ColorName = keyof Colors

/** Each tone has a solid colour, a `Soft` fill, and a `Text` colour that is readable on that fill. */
export type Tone = "primary" | "yellow" | "red" | "green" | "grey"

const dark: Colors = {
  background: "#14121A",
  surface: "#1F1C28",
  surfaceMuted: "#2A2636",
  border: "#332E40",
  fieldBorder: "#4A445A",
  scrim: "rgba(0, 0, 0, 0.65)",
  text: "#F5F2FA",
  textMuted: "#A9A2B6",
  primary: "#A59DFF",
  primarySoft: "#2C2852",
  primaryText: "#A59DFF",
  onPrimary: "#14121A",
  accent: "#F3C58C",
  accentSoft: "#3A2E20",
  inverseSurface: "#F5F2FA",
  inverseText: "#1D1A26",
  inversePrimary: "#4B3FD6",
  yellow: "#F7C244",
  yellowSoft: "#3B3016",
  yellowText: "#FAD77E",
  red: "#FF6466",
  redSoft: "#432025",
  redText: "#FFA3A3",
  green: "#3DCB86",
  greenSoft: "#16372A",
  greenText: "#86E3B4",
  grey: "#847E90",
  greySoft: "#2E2A39",
  greyText: "#BDB7C9",
}

export const COLORS = { light, dark }

export type ColorScheme = keyof typeof COLORS
