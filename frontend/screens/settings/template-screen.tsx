import { useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { SectionTitle } from "@/components/card"
import { Chip, ChipScroller } from "@/components/chip"
import { Row } from "@/components/layout"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import { TextField } from "@/components/text-field"
import { useDiscardPrompt } from "@/components/use-discard-prompt"
import { buildExampleOrders } from "@/lib/example-orders"
import { MAX_LENGTHS } from "@/lib/limits"
import {
  buildPaymentMessage,
  findUnknownPlaceholder,
  getMessageTemplate,
  parseTemplate,
  PLACEHOLDERS,
} from "@/lib/messages"
import { startTimer } from "@/lib/order-rules"
import { cleanMultilineText } from "@/lib/text"
import { useServices } from "@/providers/app-stores-provider"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { createThemedStyles } from "@/providers/theme-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { RADIUS, SPACING } from "@/theme/metrics"

function TemplatePreview({ template }: { template: string }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { getNow } = useServices()
  const { currency, defaultWindowMin } = useSeller().settings
  const { region, formatTime } = useFormatters()
  const [timer] = useState(() => startTimer(defaultWindowMin, getNow()))
  const [firstOrder, secondOrder] = buildExampleOrders(currency, t)

  const text = buildPaymentMessage(template, {
    customerName: firstOrder.customerName,
    orders: [
      { ...firstOrder, ...timer },
      { ...secondOrder, ...timer },
    ],
    currency,
    region,
    formatDeadline: formatTime,
  })

  return (
    <View style={styles.chat}>
      <View style={styles.bubble}>
        <AppText testID="template-preview">{text}</AppText>
      </View>
    </View>
  )
}

export function TemplateScreen(): ReactElement {
  const { t } = useTranslation()
  const { actions, settings } = useSeller()
  const defaultTemplate = getMessageTemplate("request", null, t)
  const savedTemplate = settings.messageTemplate ?? defaultTemplate
  const [text, setText] = useState(savedTemplate)
  const selectionRef = useRef({ start: text.length, end: text.length })
  const { discardPrompt, leaveForm } = useDiscardPrompt(text !== savedTemplate)

  const template = parseTemplate(text, defaultTemplate)
  const errorValues = {
    max: MAX_LENGTHS.messageTemplate,
    placeholder: findUnknownPlaceholder(text),
  }

  const saveTemplate = useAsyncAction(async () => {
    if (!template.ok) return
    await actions.updateSettings({ messageTemplate: template.value })
    leaveForm()
  })

  function insertPlaceholder(placeholder: string): void {
    const { start, end } = selectionRef.current
    setText(text.slice(0, start) + placeholder + text.slice(end))
    selectionRef.current = { start: start + placeholder.length, end: start + placeholder.length }
  }

  const footer = (
    <Row>
      <Button
        variant="neutral"
        label={t("settings.template.reset")}
        isFlexible
        onPress={() => setText(defaultTemplate)}
      />
      <Button
        label={t("common.save")}
        isFlexible
        isDisabled={!template.ok}
        onPress={saveTemplate.run}
      />
    </Row>
  )

  return (
    <>
      <StackScreen title={t("settings.template.title")} footer={footer}>
        <ScrollContent>
          <TextField
            label={t("settings.template.title")}
            isLabelHidden
            multiline
            value={text}
            onChangeText={setText}
            onSelectionChange={(event) => {
              selectionRef.current = event.nativeEvent.selection
            }}
            error={
              template.ok ? undefined : t(`validation.template.${template.error}`, errorValues)
            }
          />
          <ChipScroller>
            {PLACEHOLDERS.map((placeholder) => (
              <Chip
                key={placeholder}
                label={placeholder}
                labelColor="primaryText"
                onPress={() => insertPlaceholder(placeholder)}
              />
            ))}
          </ChipScroller>
          <SectionTitle title={t("settings.template.preview")} />
          <TemplatePreview template={cleanMultilineText(text)} />
        </ScrollContent>
      </StackScreen>
      {discardPrompt}
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  chat: {
    padding: 14,
    paddingLeft: 44,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  bubble: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderBottomRightRadius: 4,
    backgroundColor: colors.greenSoft,
    boxShadow: "0 1px 1px rgba(0, 0, 0, 0.12)",
  },
}))
