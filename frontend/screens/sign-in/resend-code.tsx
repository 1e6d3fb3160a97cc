import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppText } from "@/components/app-text"
import { TextButton } from "@/components/text-button"
import { formatMinutesAndSeconds } from "@/lib/time-format"
import { useServices } from "@/providers/app-stores-provider"
import { useClock } from "@/providers/clock-provider"

import { useSendCode } from "./use-send-code"

const RESEND_DELAY_MS = 30_000

type ResendCodeProps = { email: string; onSent(): void }

export function ResendCode({ email, onSent }: ResendCodeProps): ReactElement {
  const { t } = useTranslation()
  const { getNow } = useServices()
  const [sentAt, setSentAt] = useState(() => getNow())
  const remainingMs = useClock((now) => Math.max(0, sentAt + RESEND_DELAY_MS - now))

  const resendCode = useSendCode(email, () => {
    setSentAt(getNow())
    onSent()
  })

  if (remainingMs === 0) return <TextButton label={t("account.resend")} onPress={resendCode.run} />
  return (
    <AppText variant="caption" color="textMuted" isCentered isTabular>
      {t("account.resendIn", { time: formatMinutesAndSeconds(remainingMs) })}
    </AppText>
  )
}
