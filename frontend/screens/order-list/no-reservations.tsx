import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/prompt"
import { ShirtIllustration } from "@/components/shirt-illustration"

export function NoReservations({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={
        <ShirtIllustration
          upperComment={t("orders.upperComment")}
          lowerComment={t("orders.lowerComment")}
        />
      }
      title={t("orders.emptyTitle")}
      text={t("orders.emptyText")}
    >
      {children}
    </EmptyState>
  )
}
