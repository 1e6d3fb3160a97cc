import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { AppText } from "@/components/app-text"
import { parsePrice } from "@/lib/money"
import { useFormatters } from "@/providers/format-provider"

import type { OrderForm } from "./use-order-form"

/** Shows the amount that the typed price stands for, because "1.500" can mean two things. */
export function PriceReadback({ form }: { form: OrderForm }): ReactElement | null {
  const { t } = useTranslation()
  const { formatPrice } = useFormatters()
  const price = parsePrice(form.draft.price, form.currency)
  if (!price.ok) return null

  return (
    <AppText variant="caption" color="textMuted" style={styles.text}>
      {t("quickAdd.priceReadback")}{" "}
      <AppText variant="label" isTabular>
        {formatPrice(price.value, form.currency)}
      </AppText>
    </AppText>
  )
}

const styles = StyleSheet.create({ text: { textAlign: "right" } })
