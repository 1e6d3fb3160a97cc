import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Row } from "@/components/layout"
import { TapGuard, useIsLayoutChanging } from "@/components/tap-guard"
import type { Action } from "@/components/tappable"
import { DuplicateWarning } from "@/screens/order-form/duplicate-warning"
import type { Duplicate, DuplicatePolicy } from "@/store/claim-actions"

export type SaveOptions = { policy: DuplicatePolicy; closesSheet?: boolean }

type QuickAddButtonsProps = {
  duplicate: Duplicate | null
  isWaitlisting: boolean
  savedOrderId: string | undefined
  onSave(options: SaveOptions): void
  onClear(): void
}

export function QuickAddButtons({
  duplicate,
  isWaitlisting,
  savedOrderId,
  onSave,
  onClear,
}: QuickAddButtonsProps): ReactElement {
  const { t } = useTranslation()

  function getActions(): [secondary: Action, primary: Action] {
    const saveAnyway = {
      label: t("quickAdd.saveAnyway"),
      onPress: () => onSave({ policy: "allow" }),
    }
    const addToWaitlist = {
      label: t("quickAdd.addToWaitlist"),
      onPress: () => onSave({ policy: "waitlist" }),
    }
    const clearForm = { label: t("quickAdd.clearForm"), onPress: onClear }
    if (duplicate) return [saveAnyway, duplicate.ownClaim ? clearForm : addToWaitlist]
    if (isWaitlisting) return [clearForm, addToWaitlist]
    return [
      {
        label: t("quickAdd.saveAndClose"),
        onPress: () => onSave({ policy: "warn", closesSheet: true }),
      },
      { label: t("common.save"), onPress: () => onSave({ policy: "warn", closesSheet: false }) },
    ]
  }

  const [secondary, primary] = getActions()
  // A double tap on Save must neither submit the cleared form nor answer the duplicate warning.
  const hasJustChanged = useIsLayoutChanging(`${savedOrderId}/${duplicate?.holder.id}`)

  return (
    <>
      {duplicate && <DuplicateWarning duplicate={duplicate} />}
      <Row>
        <Button {...secondary} variant="soft" isFlexible />
        <Button {...primary} isFlexible />
        {hasJustChanged && <TapGuard />}
      </Row>
    </>
  )
}
