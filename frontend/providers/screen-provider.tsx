import { createContext, use, type ReactElement, type ReactNode } from "react"

import { ScreenClockProvider } from "./clock-provider"

const VisibilityContext = createContext(true)

type ScreenProviderProps = { isVisible: boolean; children: ReactNode }

/** A screen that is covered or in another tab neither ticks nor runs queries. */
export function ScreenProvider({ isVisible, children }: ScreenProviderProps): ReactElement {
  const isParentVisible = useIsScreenVisible()
  return (
    <VisibilityContext value={isParentVisible && isVisible}>
      <ScreenClockProvider isRunning={isVisible}>{children}</ScreenClockProvider>
    </VisibilityContext>
  )
}

export function useIsScreenVisible(): boolean {
  return use(VisibilityContext)
}
