import type { ReactElement } from "react"
import { View } from "react-native"

import { AppText } from "@/components/app-text"
import { Icon } from "@/components/icon"
import { useSeller } from "@/providers/seller-provider"
import { createThemedStyles } from "@/providers/theme-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { RADIUS } from "@/theme/metrics"

import type { TabRoutes } from "./routes"

export const TAB_ICON_SIZE = { width: 56, height: 32 }

const TAB_ICONS = {
  Orders: "pricetags",
  Customers: "people",
  Sessions: "albums",
  Settings: "settings",
} as const

function LateOrderBadge(): ReactElement | null {
  const styles = useStyles()
  const lateCount = useDatabaseQuery(useSeller().queries.countLateOrders())
  if (!lateCount) return null
  return (
    <View style={styles.badge}>
      <AppText variant="tab" color="onPrimary" allowFontScaling={false} isCentered>
        {lateCount}
      </AppText>
    </View>
  )
}

type TabIconProps = { name: keyof TabRoutes; isSelected: boolean }

export function TabIcon({ name, isSelected }: TabIconProps): ReactElement {
  const styles = useStyles()
  const icon = TAB_ICONS[name]
  return (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={22}
        color={isSelected ? "primary" : "textMuted"}
      />
      {name === "Orders" && <LateOrderBadge />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    ...TAB_ICON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  selectedPill: { backgroundColor: colors.primarySoft },
  badge: {
    position: "absolute",
    top: -3,
    right: 2,
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.redText,
  },
}))
