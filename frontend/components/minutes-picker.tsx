import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { parseMinutes } from "@/lib/minutes"
import { createThemedStyles } from "@/providers/theme-provider"
import { CONTROL_HEIGHT, RADIUS } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Column, Row } from "./layout"
import { Tappable } from "./tappable"
import { TextField } from "./text-field"

type MinutesPickerProps = {
  presets: number[]
  range: { min: number; max: number }
  initialMinutes: number
  getPresetLabel(minutes: number): string
  /** Reports null while the typed text is not a valid number of minutes. */
  onChange(minutes: number | null): void
}

export function MinutesPicker({
  presets,
  range,
  initialMinutes,
  getPresetLabel,
  onChange,
}: MinutesPickerProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [preset, setPreset] = useState(initialMinutes)
  const [text, setText] = useState(presets.includes(initialMinutes) ? "" : String(initialMinutes))
  const isInvalid = text !== "" && !parseMinutes(text, range).ok

  function selectPreset(minutes: number): void {
    setPreset(minutes)
    setText("")
    onChange(minutes)
  }

  function handleChangeText(newText: string): void {
    setText(newText)
    const result = parseMinutes(newText === "" ? String(preset) : newText, range)
    onChange(result.ok ? result.value : null)
  }

  return (
    <Column gap="md">
      <Row role="radiogroup">
        {presets.map((minutes) => {
          const isSelected = text === "" && minutes === preset
          return (
            <Tappable
              key={minutes}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectPreset(minutes)}
              style={[styles.preset, isSelected && styles.selected]}
            >
              <AppText variant="bodyStrong" color={isSelected ? "primaryText" : "text"} isCentered>
                {getPresetLabel(minutes)}
              </AppText>
            </Tappable>
          )
        })}
      </Row>
      <TextField
        label={t("time.customMinutes")}
        placeholder={t("time.minutesRange", range)}
        value={text}
        onChangeText={handleChangeText}
        inputMode="numeric"
        returnKeyType="done"
        error={isInvalid ? t("validation.minutes", range) : undefined}
      />
    </Column>
  )
}

const useStyles = createThemedStyles((colors) => ({
  preset: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}))
