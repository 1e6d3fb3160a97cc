import type { ReactElement } from "react"

import { Skeleton } from "./skeleton"
import { ScrollContent, StackScreen } from "./stack-screen"

export function LoadingScreen(): ReactElement {
  return (
    <StackScreen>
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    </StackScreen>
  )
}
