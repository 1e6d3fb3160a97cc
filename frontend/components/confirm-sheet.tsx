import { useNavigation, usePreventRemove } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"

import { Button, type ButtonProps } from "./button"
import { Prompt, type PromptProps } from "./prompt"
import { Sheet } from "./sheet"

type ConfirmSheetProps = PromptProps & {
  confirm: ButtonProps
  dismissLabel: string
  /** Defaults to leaving the route. */
  onDismiss?(): void
  children?: ReactNode
}

export function ConfirmSheet({
  confirm,
  dismissLabel,
  onDismiss,
  children,
  ...promptProps
}: ConfirmSheetProps): ReactElement {
  const navigation = useNavigation()
  const dismissSheet = onDismiss ?? (() => navigation.goBack())
  // The sheet stays until a slow action ends: sign-out, for one, closes the database first.
  usePreventRemove(confirm.isLoading === true, () => {})

  return (
    <Sheet
      onClose={dismissSheet}
      footer={
        <>
          <Button {...confirm} />
          <Button variant="neutral" label={dismissLabel} onPress={dismissSheet} />
        </>
      }
    >
      <Prompt {...promptProps} />
      {children}
    </Sheet>
  )
}
