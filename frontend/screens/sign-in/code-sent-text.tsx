import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppText } from "@/components/app-text"

export function CodeSentText({ email }: { email: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <AppText color="textMuted">
      {t("account.codeSentTo")} <AppText variant="bodyStrong">{email}</AppText>.{" "}
      {t("account.codeLifetime")}
    </AppText>
  )
}
