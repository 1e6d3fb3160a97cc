import { createContext, use, useDeferredValue, type ReactElement, type ReactNode } from "react"

import { ScreenClockProvider } from "./clock-provider"

const VisibilityContext = createContext(true)

type ScreenProviderProps = { isVisible: boolean; children: ReactNode }

/** A screen that is covered or in another tab neither ticks nor runs queries. */
export function ScreenProvider({ isVisible, children }: ScreenProviderProps): ReactElement {
  const isParentVisible = useIsScreenVisible()
  // A screen re-renders when it is hidden, which can wait until the next screen has rendered.
  const wasVisible = useDeferredValue(isVisible)
  return (
    <VisibilityContext value={isParentVisible && (isVisible || wasVisible)}>
      <ScreenClockProvider isRunning={isVisible}>{children}</ScreenClockProvider>
    </VisibilityContext>
  )
}

export function useIsScreenVisible(): boolean {
  return use(VisibilityContext)
}
