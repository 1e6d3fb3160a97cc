import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { useFonts } from "expo-font"
import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"

export const PANEL_ELEMENT_ID = "preview-panel"

const SCREEN_SIZE_PX = { width: 390, height: 844 }
/** The screen, its bezel and a margin. A shorter window scales the phone down. */
const FULL_SCALE_WINDOW_HEIGHT_PX = 920

export function PhoneFrame(): ReactElement {
  useFonts({ Inter_400Regular, Inter_600SemiBold })
  const scale = Math.min(1, useWindowDimensions().height / FULL_SCALE_WINDOW_HEIGHT_PX)

  return (
    <main className="preview preview-page">
      <div className="preview-phone" style={{ transform: `scale(${scale})` }}>
        <iframe title="Dibsbook" src={location.href} {...SCREEN_SIZE_PX} />
      </div>
      <aside id={PANEL_ELEMENT_ID} />
    </main>
  )
}
