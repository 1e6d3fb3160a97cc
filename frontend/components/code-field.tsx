import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, TextInput, View } from "react-native"

import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "@/lib/credentials"
import { createThemedStyles } from "@/providers/theme-provider"
import { RADIUS } from "@/theme/metrics"

import { AppText } from "./app-text"
import { FieldError } from "./field-error"
import { Column, Row } from "./layout"

type CodeFieldProps = { code: string; error: string | undefined; onChange(code: string): void }

/** One invisible input over the digit boxes, so that paste and autofill work as in any field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()

  function handleChangeText(text: string): void {
    // Typing or pasting after a complete code starts a new one.
    const isAppended =
      code.length === SIGN_IN_CODE_LENGTH && text.length > code.length && text.startsWith(code)
    onChange(extractSignInCode(isAppended ? text.slice(code.length) : text))
  }

  return (
    <Column gap="md">
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.activeBox,
                error !== undefined && styles.invalidBox,
              ]}
            >
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t("account.codeLabel")}
          value={code}
          onChangeText={handleChangeText}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 60,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary, borderWidth: 2 },
  invalidBox: { borderColor: colors.red },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
}))
