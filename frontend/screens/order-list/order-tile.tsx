import { memo, useEffect, useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { ActionBar, ActionTiles } from "@/components/action-bar"
import { AppText } from "@/components/app-text"
import { Card, CARD_PADDING } from "@/components/card"
import { Icon } from "@/components/icon"
import { Row } from "@/components/layout"
import { useStatusColor } from "@/components/order-status"
import { OrderSummary } from "@/components/order-summary"
import { Tappable } from "@/components/tappable"
import type { ListedOrder } from "@/db/queries/order-lists"
import { isPending } from "@/lib/order-rules"
import { useFormatters } from "@/providers/format-provider"
import { createThemedStyles } from "@/providers/theme-provider"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { SPACING } from "@/theme/metrics"

import { describeOrder, getConflictText } from "./order-text"
import { useTileActions } from "./use-tile-actions"

type OrderTileProps = {
  order: ListedOrder
  /** For lists that span sessions. */
  showsDay?: boolean
}

export const OrderTile = memo(function OrderTile({
  order,
  showsDay,
}: OrderTileProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useStackNavigation()
  const formatters = useFormatters()
  const isRed = useStatusColor(order) === "red"
  const { lateActions, swipeActions } = useTileActions(order)
  const swipeableRef = useRef<SwipeableMethods>(null)
  // An id rather than a flag, because the list reuses this component for other orders.
  const [swipedOrderId, setSwipedOrderId] = useState<string | null>(null)

  const isSwiped = swipedOrderId === order.id && isPending(order)
  useEffect(() => {
    if (isSwiped || swipedOrderId === null) return
    // reset() skips the animation, but only close() lets the row take taps again.
    swipeableRef.current?.reset()
    swipeableRef.current?.close()
  }, [isSwiped, swipedOrderId])

  const closingSwipeActions = swipeActions.map((action) => ({
    ...action,
    onPress() {
      swipeableRef.current?.close()
      action.onPress()
    },
  }))

  const waitingCount = order.status === "waitlisted" ? 0 : order.waitingNames.length
  const waitingNote =
    waitingCount > 0 ? t("orders.waitingCount", { count: waitingCount }) : undefined
  const conflictText = getConflictText(order, t)

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isPending(order)}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedOrderId(order.id)}
      onSwipeableClose={() => setSwipedOrderId(null)}
      renderRightActions={() => (
        <Row style={styles.swipeActions}>
          {isSwiped && <ActionTiles actions={closingSwipeActions} />}
        </Row>
      )}
    >
      <Card testID="order" style={isRed && styles.redCard}>
        <Tappable
          aria-label={describeOrder(order, isRed, formatters, t)}
          onPress={() => {
            if (!isSwiped) navigation.push("Order", { orderId: order.id })
          }}
          style={styles.summary}
        >
          <OrderSummary
            order={order}
            note={showsDay ? formatters.formatDay(order.reservedAt) : waitingNote}
          />
          {conflictText !== undefined && (
            <Row gap="xs">
              <Icon name="warning" size={15} color="yellowText" />
              <AppText variant="caption" color="yellowText" numberOfLines={2}>
                {conflictText}
              </AppText>
            </Row>
          )}
        </Tappable>
        {isRed && <ActionBar actions={lateActions} />}
      </Card>
    </Swipeable>
  )
})

const useStyles = createThemedStyles((colors) => ({
  redCard: { borderColor: colors.red },
  summary: { ...CARD_PADDING, gap: SPACING.sm },
  swipeActions: { alignItems: "stretch", width: 192, paddingLeft: SPACING.sm },
}))
