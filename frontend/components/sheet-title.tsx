import type { ReactElement } from "react"

import { AppText } from "./app-text"
import { Column } from "./layout"

export function SheetTitle({ title, text }: { title: string; text?: string }): ReactElement {
  return (
    <Column gap="xs" style={{ flexShrink: 1 }}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {text !== undefined && <AppText color="textMuted">{text}</AppText>}
    </Column>
  )
}
