import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useColors } from "@/providers/theme-provider"
import { CustomersScreen } from "@/screens/customers/customers-screen"
import { OrdersScreen } from "@/screens/orders/orders-screen"
import { SessionsScreen } from "@/screens/sessions/sessions-screen"
import { SettingsScreen } from "@/screens/settings/settings-screen"
import { TYPOGRAPHY } from "@/theme/typography"

import type { TabRoutes } from "./routes"
import { TabFrame } from "./screen-frame"
import { SellerEffects } from "./seller-effects"
import { TAB_ICON_SIZE, TabIcon } from "./tab-icon"

const Tab = createBottomTabNavigator<TabRoutes>()

const TAB_ITEM_HEIGHT = 64

export function Tabs(): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()

  function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
    return {
      headerShown: false,
      title: t(`common.tabs.${name}`),
      tabBarAccessibilityLabel: t(`common.tabs.${name}`),
      tabBarIcon: ({ focused }) => <TabIcon name={name} isSelected={focused} />,
      tabBarIconStyle: TAB_ICON_SIZE,
      tabBarInactiveTintColor: colors.textMuted,
      tabBarLabelPosition: "below-icon",
      tabBarLabelStyle: [TYPOGRAPHY.tab, { marginTop: 2 }],
      tabBarAllowFontScaling: false,
      tabBarStyle: { height: TAB_ITEM_HEIGHT + insets.bottom, paddingTop: 2 },
    }
  }

  return (
    <>
      <Tab.Navigator
        screenOptions={({ route }) => getTabOptions(route.name)}
        screenLayout={({ route, children }) => <TabFrame routeKey={route.key}>{children}</TabFrame>}
      >
        <Tab.Screen name="Orders" component={OrdersScreen} />
        <Tab.Screen name="Customers" component={CustomersScreen} />
        <Tab.Screen name="Sessions" component={SessionsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <SellerEffects />
    </>
  )
}
