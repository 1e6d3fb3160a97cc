import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import { AppText } from "@/components/app-text"
import { Chip, ChipScroller } from "@/components/chip"
import { Row } from "@/components/layout"
import type { CustomerSummary } from "@/db/queries/customers"
import { getNameKey } from "@/lib/text"
import { MIN_TOUCH_TARGET } from "@/theme/metrics"

/** With fewer suggestions than this, one row shows them all. */
const MIN_COUNT_FOR_TWO_ROWS = 4

type CustomerChipsProps = {
  customers: CustomerSummary[]
  customerName: string
  isSearching: boolean
  onPick(name: string): void
}

export function CustomerChips({
  customers,
  customerName,
  isSearching,
  onPick,
}: CustomerChipsProps): ReactElement {
  const { t } = useTranslation()
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible)
  const typedKey = getNameKey(customerName)

  function getDetail({
    neverPaidCount,
    pendingCount,
    paidCount,
  }: CustomerSummary): string | undefined {
    if (neverPaidCount > 0) return t("customers.neverPaidCount", { count: neverPaidCount })
    if (!isSearching) return undefined
    if (pendingCount > 0) return t("common.itemCount", { count: pendingCount })
    return paidCount > 0 ? t("sessions.paidCount", { count: paidCount }) : undefined
  }

  const chips = customers.map((customer) => (
    <Chip
      key={customer.id}
      label={customer.name}
      detail={getDetail(customer)}
      detailColor={customer.neverPaidCount > 0 ? "redText" : undefined}
      isSelected={getNameKey(customer.name) === typedKey}
      onPress={() => onPick(customer.name)}
    />
  ))

  // Once there are two rows their space stays, so that the fields do not move as the list narrows.
  const [hadManyChips, setHadManyChips] = useState(false)
  if (!hadManyChips && chips.length >= MIN_COUNT_FOR_TWO_ROWS) setHadManyChips(true)
  const rowCount = hadManyChips && !isKeyboardOpen ? 2 : 1

  return (
    <ChipScroller>
      <View testID="customer-suggestions">
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} style={styles.row}>
            {chips.filter((_chip, index) => index % rowCount === rowIndex)}
            {chips.length === 0 && rowIndex === 0 && (
              <AppText variant="caption" color="textMuted">
                {t(isSearching ? "quickAdd.newCustomer" : "quickAdd.noCustomersYet")}
              </AppText>
            )}
          </Row>
        ))}
      </View>
    </ChipScroller>
  )
}

const styles = StyleSheet.create({ row: { gap: 6, minHeight: MIN_TOUCH_TARGET } })
