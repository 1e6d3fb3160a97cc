import { use, useRef, useState, type ReactElement, type ReactNode, type Ref } from "react"
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native"

import { createThemedStyles, useColors } from "@/providers/theme-provider"
import { RADIUS, SPACING } from "@/theme/metrics"
import { MAX_FONT_SCALE, TYPOGRAPHY } from "@/theme/typography"

import { AppText } from "./app-text"
import { FieldError } from "./field-error"
import { Row } from "./layout"
import { RevealFieldContext } from "./sheet-content"

export type TextFieldProps = Omit<TextInputProps, "style"> & {
  ref?: Ref<TextInput>
  label: string
  /** For a field whose screen title already says what it is. */
  isLabelHidden?: boolean
  error?: string
  /** For a narrow field, whose message the form shows below the whole row. */
  isInvalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
  style?: StyleProp<ViewStyle>
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = error !== undefined,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const fieldRef = useRef<View>(null)
  const revealField = use(RevealFieldContext)

  function handleFocus(): void {
    setIsFocused(true)
    revealField(fieldRef.current)
  }

  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="textMuted" numberOfLines={1}>
          {label}
        </AppText>
      )}
      <Row gap="xs" style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineWidth: 3,
    outlineStyle: "solid",
    outlineColor: colors.primarySoft,
  },
  invalid: { borderColor: colors.red, outlineColor: colors.redSoft },
  // The box draws the focus ring, so the input has none of its own.
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 196,
    paddingVertical: SPACING.md,
    lineHeight: 24,
    textAlignVertical: "top",
  },
}))
