import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ShirtIllustration } from "@/components/illustrations"
import { EmptyState } from "@/components/prompt"

export function NoReservations({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={
        <ShirtIllustration comments={[t("orders.upperComment"), t("orders.lowerComment")]} />
      }
      title={t("orders.emptyTitle")}
      text={t("orders.emptyText")}
    >
      {children}
    </EmptyState>
  )
}
