import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Image, StyleSheet } from "react-native"

import { COLORS } from "@/theme/colors"

export function QrImage({ pngBase64, size }: { pngBase64: string; size: number }): ReactElement {
  const { t } = useTranslation()
  return (
    <Image
      aria-label={t("messages.qrTitle")}
      source={{ uri: `data:image/png;base64,${pngBase64}` }}
      resizeMode="contain"
      style={[styles.image, { width: size, height: size }]}
    />
  )
}

// A code with a transparent ground needs white behind it in the dark scheme too.
const styles = StyleSheet.create({
  image: { borderRadius: 4, backgroundColor: COLORS.light.surface },
})
