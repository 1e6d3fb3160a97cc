import { useRef, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, TextInput, View } from "react-native"

import { AppText } from "@/components/app-text"
import { Card } from "@/components/card"
import { Row } from "@/components/layout"
import { TextButton } from "@/components/text-button"
import { createThemedStyles } from "@/providers/theme-provider"
import { SPACING } from "@/theme/metrics"
import { MAX_FONT_SCALE, TYPOGRAPHY } from "@/theme/typography"

type MessagePreviewProps = {
  text: string
  isEdited: boolean
  onEdit(text: string): void
  onReset(): void
  onCopy(): void
}

export function MessagePreview({
  text,
  isEdited,
  onEdit,
  onReset,
  onCopy,
}: MessagePreviewProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const inputRef = useRef<TextInput>(null)

  return (
    <Card style={styles.card}>
      <View>
        {/* An invisible copy of the text gives the input its height. */}
        <AppText aria-hidden style={[styles.text, styles.sizer]}>
          {`${text} `}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label={t("messages.textLabel")}
          value={text}
          onChangeText={onEdit}
          multiline
          scrollEnabled={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[StyleSheet.absoluteFill, styles.text, styles.input]}
        />
      </View>
      <Row wraps style={styles.actions}>
        {isEdited ? (
          <TextButton
            icon="arrow-undo-outline"
            color="textMuted"
            label={t("messages.resetText")}
            onPress={onReset}
          />
        ) : (
          <TextButton
            icon="create-outline"
            color="textMuted"
            label={t("messages.tapToEdit")}
            onPress={() => inputRef.current?.focus()}
          />
        )}
        <TextButton icon="copy-outline" label={t("messages.copy")} onPress={onCopy} />
      </Row>
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  text: { ...TYPOGRAPHY.input, lineHeight: 24 },
  sizer: { minHeight: 48, opacity: 0 },
  input: {
    padding: 0,
    color: colors.text,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  actions: { justifyContent: "space-between" },
}))
