import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/banner"
import { useStatusText } from "@/components/order-status"
import { getItemLabel } from "@/lib/order-rules"
import type { Duplicate } from "@/store/claim-actions"

export function DuplicateWarning({
  duplicate: { holder, ownClaim },
}: {
  duplicate: Duplicate
}): ReactElement {
  const { t } = useTranslation()
  const status = useStatusText(holder)
  return (
    <Banner
      tone="yellow"
      icon="warning"
      title={t("quickAdd.alreadyReserved", { name: holder.customerName })}
      text={
        ownClaim
          ? t(`quickAdd.ownClaim.${ownClaim}`, { item: getItemLabel(holder) })
          : `${getItemLabel(holder)} · ${status}`
      }
    />
  )
}
