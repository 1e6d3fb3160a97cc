import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "./prompt"

export function NoResults(): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="search"
      tone="grey"
      title={t("search.noResultsTitle")}
      text={t("search.noResultsText")}
    />
  )
}
