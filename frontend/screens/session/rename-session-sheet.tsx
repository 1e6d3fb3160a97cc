import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Sheet } from "@/components/sheet"
import { SheetTitle } from "@/components/sheet-title"
import { TextField } from "@/components/text-field"
import { useDiscardPrompt } from "@/components/use-discard-prompt"
import { MAX_LENGTHS } from "@/lib/limits"
import { parseRequiredText } from "@/lib/validation"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"

export function RenameSessionSheet({ route }: ScreenProps<"RenameSession">): ReactElement {
  const { sessionId, title: savedTitle } = route.params
  const { t } = useTranslation()
  const { actions } = useSeller()
  const [text, setText] = useState(savedTitle)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const { discardPrompt, leaveForm } = useDiscardPrompt(text !== savedTitle)
  const title = parseRequiredText(text, MAX_LENGTHS.title)

  const saveTitle = useAsyncAction(async () => {
    if (!title.ok) return setWasSubmitted(true)
    await actions.renameSession(sessionId, title.value)
    leaveForm()
  })

  return (
    <>
      <Sheet footer={<Button label={t("common.save")} onPress={saveTitle.run} />}>
        <SheetTitle title={t("sessions.rename")} />
        <TextField
          label={t("common.name")}
          value={text}
          onChangeText={setText}
          error={
            wasSubmitted && !title.ok
              ? t(`validation.title.${title.error}`, { max: MAX_LENGTHS.title })
              : undefined
          }
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => saveTitle.run()}
        />
      </Sheet>
      {discardPrompt}
    </>
  )
}
