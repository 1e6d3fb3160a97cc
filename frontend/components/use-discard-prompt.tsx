import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { ConfirmSheet } from "./confirm-sheet"

type DiscardPrompt = {
  /** Render it after the form, which it covers. */
  discardPrompt: ReactNode
  /** Leaves the route without asking, as after a save. */
  leaveForm(): void
}

/** Asks before a back gesture, Android's back button or a tap outside drops unsaved text. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): DiscardPrompt {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isAsking, setIsAsking] = useState(false)
  const isLeavingRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss()
    if (isLeavingRef.current) navigation.dispatch(data.action)
    else setIsAsking(!isAsking)
  })

  function leaveForm(): void {
    isLeavingRef.current = true
    navigation.goBack()
  }

  const discardPrompt = isAsking && (
    <ConfirmSheet
      icon="create-outline"
      tone="yellow"
      title={t("common.discardTitle")}
      confirm={{ variant: "danger", label: t("common.discard"), onPress: leaveForm }}
      dismissLabel={t("common.keepEditing")}
      onDismiss={() => setIsAsking(false)}
    />
  )
  return { discardPrompt, leaveForm }
}
