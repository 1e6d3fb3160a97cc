import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "./button"
import { Prompt, type PromptProps } from "./prompt"
import { Sheet } from "./sheet"

/** Says why a sheet has nothing to offer. */
export function NoticeSheet(props: PromptProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Sheet
      footer={
        <Button variant="neutral" label={t("common.gotIt")} onPress={() => navigation.goBack()} />
      }
    >
      <Prompt {...props} />
    </Sheet>
  )
}
