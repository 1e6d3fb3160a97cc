import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { AppText } from "./app-text"
import { rowStyles } from "./list-row"

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[rowStyles.row, styles.row]}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="bodyMedium">{value}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", alignContent: "center", justifyContent: "space-between", rowGap: 2 },
})
