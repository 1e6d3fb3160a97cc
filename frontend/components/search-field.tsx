import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { SPACING } from "@/theme/metrics"

import { Icon } from "./icon"
import { TextButton } from "./text-button"
import { TextField } from "./text-field"

type SearchFieldProps = {
  label: string
  value: string
  autoFocus?: boolean
  onChangeText(text: string): void
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        props.value !== "" && (
          <TextButton label={t("common.clear")} onPress={() => props.onChangeText("")} />
        )
      }
      style={styles.field}
    />
  )
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
})
