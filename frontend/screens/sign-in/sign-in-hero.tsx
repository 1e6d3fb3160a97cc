import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppText } from "@/components/app-text"
import { Card } from "@/components/card"
import { Column, Row } from "@/components/layout"
import { Logo } from "@/components/logo"
import { OrderSummary } from "@/components/order-summary"
import { buildExampleOrders } from "@/lib/example-orders"
import { startTimer } from "@/lib/order-rules"
import { getRegionCurrency } from "@/lib/regions"
import { useServices } from "@/providers/app-stores-provider"
import { useFormatters } from "@/providers/format-provider"
import { createThemedStyles } from "@/providers/theme-provider"
import { SPACING } from "@/theme/metrics"

const EXAMPLE_WINDOW_MINUTES = 30
const EXAMPLE_ELAPSED_MS = (17 * 60 + 20) * 1000

export function SignInHero({ showsExample }: { showsExample: boolean }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { getNow } = useServices()
  const currency = getRegionCurrency(useFormatters().region) ?? "USD"
  const [timer] = useState(() => startTimer(EXAMPLE_WINDOW_MINUTES, getNow() - EXAMPLE_ELAPSED_MS))
  const [firstOrder, secondOrder] = buildExampleOrders(currency, t)

  return (
    <>
      <Row gap="md" style={styles.brand}>
        <Logo />
        <AppText variant="title">Dibsbook</AppText>
      </Row>
      <AppText role="heading" variant="display">
        {t("account.headline")}
      </AppText>
      <AppText variant="input" color="textMuted">
        {t("account.tagline")}
      </AppText>
      {showsExample && (
        <Column aria-hidden gap="sm" style={styles.example}>
          <Card isPadded>
            <OrderSummary order={{ ...firstOrder, ...timer, status: "pending" }} />
          </Card>
          <Card isPadded>
            <OrderSummary order={{ ...secondOrder, ...timer, status: "paid" }} />
          </Card>
        </Column>
      )}
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  brand: { marginBottom: SPACING.sm },
  example: { padding: SPACING.lg, borderRadius: 24, backgroundColor: colors.accentSoft },
}))
