import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Banner } from "@/components/banner"
import { Button } from "@/components/button"
import { Card } from "@/components/card"
import { Row } from "@/components/layout"
import { LoadingScreen } from "@/components/loading-screen"
import { EmptyState } from "@/components/prompt"
import { QrImage } from "@/components/qr-image"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import { useServices, useSnackbarStore } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { SPACING } from "@/theme/metrics"

export function PaymentQrScreen(): ReactElement {
  const { t } = useTranslation()
  const { qrImagePicker } = useServices()
  const { actions, queries } = useSeller()
  const showNotice = useSnackbarStore((state) => state.showNotice)
  const qrImage = useDatabaseQuery(queries.getQrImage())

  const pickImage = useAsyncAction(async () => {
    const pngBase64 = await qrImagePicker.pickQrImage()
    if (pngBase64) await actions.setQrImage(pngBase64)
  }, t("settings.qr.pickFailed"))

  const restoreImage = useAsyncAction(actions.setQrImage)
  const removeImage = useAsyncAction(async (pngBase64: string) => {
    await actions.setQrImage(null)
    showNotice({
      kind: "success",
      text: t("settings.qr.removed"),
      action: { label: t("common.undo"), onPress: () => restoreImage.run(pngBase64) },
    })
  })

  if (!qrImage) return <LoadingScreen />
  const { pngBase64 } = qrImage

  const footer = (
    <Row>
      {pngBase64 !== null && (
        <Button
          variant="neutral"
          label={t("settings.qr.remove")}
          isFlexible
          onPress={() => removeImage.run(pngBase64)}
        />
      )}
      <Button
        icon="images-outline"
        label={t(pngBase64 ? "settings.qr.replace" : "settings.qr.pick")}
        isFlexible
        isLoading={pickImage.isRunning}
        onPress={pickImage.run}
      />
    </Row>
  )

  return (
    <StackScreen title={t("settings.qr.title")} footer={footer}>
      <ScrollContent>
        {pngBase64 ? (
          <>
            <Card style={styles.preview}>
              <QrImage pngBase64={pngBase64} size={240} />
            </Card>
            <Banner tone="primary" icon="scan-outline" text={t("settings.qr.checkHint")} />
          </>
        ) : (
          <EmptyState
            icon="qr-code-outline"
            title={t("settings.qr.addTitle")}
            text={t("settings.qr.emptyText")}
          />
        )}
      </ScrollContent>
    </StackScreen>
  )
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", paddingVertical: SPACING.xxl },
})
