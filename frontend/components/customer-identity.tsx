import type { ReactElement, ReactNode } from "react"

import { AppText } from "./app-text"
import { Avatar } from "./disc"
import { Column, SplitRow } from "./layout"

type CustomerIdentityProps = { name: string; detail: string; trailing?: ReactNode }

/** The content of a row about one customer. */
export function CustomerIdentity({ name, detail, trailing }: CustomerIdentityProps): ReactElement {
  return (
    <>
      <Avatar name={name} />
      <SplitRow minLeadingWidth="42%" trailing={trailing}>
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </Column>
      </SplitRow>
    </>
  )
}
