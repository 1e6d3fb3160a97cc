import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CustomerIdentity } from "@/components/customer-identity"
import { RowFrame } from "@/components/list-row"
import { Pill } from "@/components/pill"
import type { CustomerSummary } from "@/db/queries/customers"
import { formatPhone } from "@/lib/phone"

type CustomerRowProps = { customer: CustomerSummary; onPress(): void }

export function CustomerRow({ customer, onPress }: CustomerRowProps): ReactElement {
  const { t } = useTranslation()
  const { name, phone, paidCount, pendingCount, neverPaidCount } = customer
  const facts = [
    pendingCount > 0 && t("sessions.unpaidCount", { count: pendingCount }),
    paidCount > 0 && t("sessions.paidCount", { count: paidCount }),
  ].filter(Boolean)
  const phoneText = phone ? formatPhone(phone) : t("customers.noPhone")

  return (
    <RowFrame onPress={onPress}>
      <CustomerIdentity
        name={name}
        detail={facts.length > 0 ? facts.join(" · ") : phoneText}
        trailing={
          neverPaidCount > 0 && (
            <Pill tone="grey">{t("customers.neverPaidCount", { count: neverPaidCount })}</Pill>
          )
        }
      />
    </RowFrame>
  )
}
