import { AppState } from "react-native"

import type { AppLifecycle } from "@/services/services"

// iOS is "inactive" under a system prompt or Control Center, where the app is still visible.
export const lifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== "background",

  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "inactive") listener(state === "active")
    })
    return () => subscription.remove()
  },
}
