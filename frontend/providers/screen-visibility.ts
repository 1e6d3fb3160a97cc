import { createContext } from "react"

/** False while a screen is covered or in another tab. It then neither ticks nor runs queries. */
export const ScreenVisibilityContext = createContext(true)
