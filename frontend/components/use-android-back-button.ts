import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { BackHandler, Platform } from "react-native"

/** Takes over Android's back button while this route has focus. */
export function useAndroidBackButton(onPress: () => void): void {
  const navigation = useNavigation()
  const handlePress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false
    onPress()
    return true
  })

  useEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress())
    return () => subscription.remove()
  }, [])
}
