import { startOfDay } from "date-fns/startOfDay"
import {
  createContext,
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react"
import { createStore, type StoreApi } from "zustand/vanilla"

import { useServices } from "./app-stores-provider"
import { useRequiredContext } from "./use-required-context"

const TICK_INTERVAL_MS = 1000

const ClockContext = createContext<StoreApi<number> | null>(null)

export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const { getNow, lifecycle } = useServices()
  const [clock] = useState(() => createStore(() => getNow()))

  useEffect(() => {
    const updateClock = () => {
      if (lifecycle.isInForeground()) clock.setState(getNow())
    }
    const timer = setInterval(updateClock, TICK_INTERVAL_MS)
    const unsubscribe = lifecycle.subscribe(updateClock)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [clock, getNow, lifecycle])

  return <ClockContext value={clock}>{children}</ClockContext>
}

type ScreenClockProviderProps = { isRunning: boolean; children: ReactNode }

/** Gives a screen its own copy of the clock, so that stopping it re-renders no card. */
export function ScreenClockProvider({
  isRunning,
  children,
}: ScreenClockProviderProps): ReactElement {
  const parentClock = useRequiredContext(ClockContext, "ClockProvider")
  const [clock] = useState(() => createStore(() => parentClock.getState()))

  useLayoutEffect(() => {
    if (!isRunning) return
    clock.setState(parentClock.getState())
    return parentClock.subscribe((now) => clock.setState(now))
  }, [clock, isRunning, parentClock])

  return <ClockContext value={clock}>{children}</ClockContext>
}

/** Re-renders only when the selected value changes, and only while the screen is visible. */
export function useClock<Value extends string | number | boolean>(
  selector: (now: number) => Value,
): Value {
  const clock = useRequiredContext(ClockContext, "ClockProvider")
  return useSyncExternalStore(clock.subscribe, () => selector(clock.getState()))
}

/** Returns the start of today, for text that changes only at midnight. */
export function useToday(): number {
  return useClock((now) => startOfDay(now).getTime())
}
