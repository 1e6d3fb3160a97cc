import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"

import type { RootRoutes } from "@/navigation/routes"

/** Every screen is inside the root stack, so the stack's actions are available everywhere. */
export function useStackNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>()
}
