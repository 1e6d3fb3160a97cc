import { createStore, type StoreApi } from "zustand/vanilla"

export type Notice = {
  kind: "success" | "info" | "error"
  text: string
  action?: { label: string; onPress(): void }
}

/** The space, in points from the window's edges, that the focused screen keeps for its own controls. */
export type SnackbarInset = { bottom: number; right: number }

export type SnackbarState = {
  notice: Notice | null
  inset: SnackbarInset
  showNotice(notice: Notice): void
  dismissNotice(): void
  setInset(inset: SnackbarInset): void
}

const NOTICE_TIMEOUT_MS = 6_000

export function createSnackbarStore(): StoreApi<SnackbarState> {
  let timer: ReturnType<typeof setTimeout> | undefined

  return createStore<SnackbarState>()((set, get) => ({
    notice: null,
    inset: { bottom: 0, right: 0 },

    showNotice(notice) {
      clearTimeout(timer)
      timer = setTimeout(get().dismissNotice, NOTICE_TIMEOUT_MS)
      set({ notice })
    },

    dismissNotice: () => set({ notice: null }),
    setInset: (inset) => set({ inset }),
  }))
}
