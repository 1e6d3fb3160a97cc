import type { ReactElement } from "react"

import type { Order } from "@/lib/records"
import { createThemedStyles } from "@/providers/theme-provider"
import type { ColorName } from "@/theme/colors"
import { RADIUS } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Row } from "./layout"

export function ItemCodeTag({ itemCode }: { itemCode: string }): ReactElement {
  return (
    <AppText variant="captionStrong" numberOfLines={1} ellipsizeMode="head" style={useStyles().tag}>
      {itemCode}
    </AppText>
  )
}

type ItemLabelProps = { item: Pick<Order, "itemCode" | "itemDescription">; color?: ColorName }

export function ItemLabel({
  item: { itemCode, itemDescription },
  color,
}: ItemLabelProps): ReactElement {
  return (
    <Row isFlexible>
      {itemCode ? <ItemCodeTag itemCode={itemCode} /> : null}
      {itemDescription !== itemCode && (
        <AppText color={color} numberOfLines={1} isFlexible>
          {itemDescription}
        </AppText>
      )}
    </Row>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    maxWidth: "65%",
    overflow: "hidden",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.surfaceMuted,
  },
}))
