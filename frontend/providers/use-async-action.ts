import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { useServices, useSnackbarStore } from "./app-stores-provider"

export type AsyncAction<Args extends unknown[]> = { run(...args: Args): void; isRunning: boolean }

/** Wraps a press handler: a second press is ignored while it runs, and a failure becomes a notice. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureText?: string,
): AsyncAction<Args> {
  const { t } = useTranslation()
  const { device } = useServices()
  const showNotice = useSnackbarStore((state) => state.showNotice)
  const [isRunning, setIsRunning] = useState(false)
  // State alone would let through a second press that arrives before the next render.
  const isRunningRef = useRef(false)

  function run(...args: Args): void {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    action(...args)
      .catch((error: unknown) => {
        console.warn("An action failed", error)
        device.playHaptic("warning")
        showNotice({ kind: "error", text: failureText ?? t("common.saveFailed") })
      })
      .finally(() => {
        isRunningRef.current = false
        setIsRunning(false)
      })
  }

  return { run, isRunning }
}
