import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"

import { useSnackbarStore } from "@/providers/app-stores-provider"

/** Keeps snackbars clear of this screen's controls while the screen has focus. */
export function useSnackbarInset(bottom: number, right = 0): void {
  const setInset = useSnackbarStore((state) => state.setInset)
  useFocusEffect(useCallback(() => setInset({ bottom, right }), [bottom, right, setInset]))
}
