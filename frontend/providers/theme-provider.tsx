import { createContext, use, type ReactElement, type ReactNode } from "react"
import { StyleSheet, useColorScheme } from "react-native"

import { COLORS, type Colors, type ColorScheme } from "@/theme/colors"

const ColorSchemeContext = createContext<ColorScheme>("light")

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === "dark" ? "dark" : "light"
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>
}

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)]
}

/** Builds a style sheet for each colour scheme, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  }
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)]
  }
}
