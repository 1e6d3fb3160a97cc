import type { Translate } from "@/locales"
import type { AlertText } from "@/services/services"

import { WARNING_LEAD_MINUTES, type AlertContent } from "./alert-plan"
import { formatMoney } from "./money-format"
import type { PricedOrder } from "./records"

type AlertSubject = Pick<
  PricedOrder,
  "customerName" | "itemDescription" | "priceMinor" | "currency"
>

export function getAlertText(
  alert: AlertContent<AlertSubject>,
  translate: Translate,
  region: string | null,
): AlertText {
  if (alert.kind === "summary") {
    return {
      title: translate("alerts.summaryTitle", { count: alert.orderCount }),
      body: translate("alerts.summaryBody"),
    }
  }
  const { customerName: name, itemDescription, priceMinor, currency } = alert.order
  return {
    title:
      alert.kind === "late"
        ? translate("alerts.lateTitle", { name })
        : translate("alerts.warningTitle", { name, minutes: WARNING_LEAD_MINUTES }),
    body: `${itemDescription} · ${formatMoney(priceMinor, currency, region)}`,
  }
}
