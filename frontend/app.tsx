import Ionicons from "@expo/vector-icons/Ionicons"
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { RootNavigation } from "@/navigation/root-navigation"
import { AppStoresProvider } from "@/providers/app-stores-provider"
import { ClockProvider } from "@/providers/clock-provider"
import { ThemeProvider } from "@/providers/theme-provider"
import { RecoveryScreen } from "@/screens/recovery/recovery-screen"
import type { Services } from "@/services/services"

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
}

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppStoresProvider services={services}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />
                )}
              >
                <ClockProvider>{(areFontsLoaded || fontError) && <RootNavigation />}</ClockProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </AppStoresProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
