import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { RowGroup } from "@/components/card"
import { OptionRow } from "@/components/option-row"
import { Sheet } from "@/components/sheet"
import { SheetTitle } from "@/components/sheet-title"
import { LANGUAGE_NAMES, LANGUAGES } from "@/locales"
import { useLanguageStore } from "@/providers/app-stores-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

export function LanguageSheet(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { override, setOverride } = useLanguageStore((state) => state)
  const selectLanguage = useAsyncAction(setOverride)

  return (
    <Sheet footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
      <SheetTitle title={t("settings.language")} />
      <RowGroup>
        <OptionRow
          label={t("settings.deviceLanguage")}
          isSelected={override === null}
          onPress={() => selectLanguage.run(null)}
        />
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={override === language}
            onPress={() => selectLanguage.run(language)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
