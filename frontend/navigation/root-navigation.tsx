import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native"
import type { ReactElement } from "react"

import { useAccountStore, useServices } from "@/providers/app-stores-provider"
import { FormatProvider } from "@/providers/format-provider"
import { SellerProvider } from "@/providers/seller-provider"
import { useColors } from "@/providers/theme-provider"
import { RecoveryScreen } from "@/screens/recovery/recovery-screen"
import { SellerSnackbars } from "@/screens/snackbars/seller-snackbars"
import { SnackbarStack } from "@/screens/snackbars/snackbar-stack"
import { COLORS, type Colors } from "@/theme/colors"

import { SellerNavigation, SignInNavigation } from "./navigators"

function buildNavigationTheme(colors: Colors): Theme {
  const { primary, background, surface, text, border, redText } = colors
  return {
    ...(colors === COLORS.dark ? DarkTheme : DefaultTheme),
    colors: { primary, background, text, border, card: surface, notification: redText },
  }
}

export function RootNavigation(): ReactElement | null {
  const { device } = useServices()
  const status = useAccountStore((state) => state.status)
  const restoreSignIn = useAccountStore((state) => state.restoreSignIn)
  const containerProps = {
    theme: buildNavigationTheme(useColors()),
    onReady: device.hideSplashScreen,
  }

  switch (status.phase) {
    case "loading":
      return null
    case "failed":
      return <RecoveryScreen cause="storage" onRetry={() => void restoreSignIn()} />
    case "signedOut":
      return (
        <FormatProvider sellerRegion={null}>
          <SignInNavigation {...containerProps} />
          <SnackbarStack undoSnackbars={[]} />
        </FormatProvider>
      )
    case "signedIn":
      return (
        <SellerProvider store={status.sellerStore} email={status.email}>
          <SellerNavigation {...containerProps} />
          <SellerSnackbars />
        </SellerProvider>
      )
  }
}
