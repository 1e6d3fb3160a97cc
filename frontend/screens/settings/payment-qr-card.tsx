import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppText } from "@/components/app-text"
import { Card } from "@/components/card"
import { IconDisc } from "@/components/disc"
import { Column } from "@/components/layout"
import { RowFrame } from "@/components/list-row"
import { QrImage } from "@/components/qr-image"
import { createThemedStyles } from "@/providers/theme-provider"
import { useStackNavigation } from "@/providers/use-stack-navigation"

type PaymentQrCardProps = { pngBase64: string | null; hint: string }

/** Shows the payment QR, or invites the seller to add one. */
export function PaymentQrCard({ pngBase64, hint }: PaymentQrCardProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useStackNavigation()
  return (
    <Card style={[styles.card, !pngBase64 && styles.invitation]}>
      <RowFrame onPress={() => navigation.navigate("PaymentQr")}>
        {pngBase64 ? (
          <QrImage pngBase64={pngBase64} size={88} />
        ) : (
          <IconDisc icon="qr-code-outline" size={48} />
        )}
        <Column isFlexible>
          <AppText variant="bodyStrong">
            {t(pngBase64 ? "messages.qrTitle" : "settings.qr.addTitle")}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {pngBase64 ? hint : t("settings.qr.addHint")}
          </AppText>
        </Column>
      </RowFrame>
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 6 },
  invitation: { borderStyle: "dashed", borderColor: colors.grey },
}))
