import { createStaticNavigation } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"

import { SignInCodeScreen } from "@/screens/sign-in/sign-in-code-screen"
import { SignInScreen } from "@/screens/sign-in/sign-in-screen"

import { StackFrame } from "./screen-frame"
import { SCREENS, SHEETS } from "./seller-screens"
import { Tabs } from "./tabs"

export const SignInNavigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: { SignIn: SignInScreen, SignInCode: SignInCodeScreen },
  }),
)

export const SellerNavigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screenLayout: ({ route, children }) => <StackFrame routeKey={route.key}>{children}</StackFrame>,
    screens: { Tabs, ...SCREENS },
    groups: {
      Sheets: {
        // On iOS, a modal that is not contained would cover the snackbars.
        screenOptions: {
          presentation: "containedTransparentModal",
          animation: "fade",
          animationDuration: 150,
        },
        screens: SHEETS,
      },
    },
  }),
)
