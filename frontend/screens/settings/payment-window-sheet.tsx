import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { MinutesPicker } from "@/components/minutes-picker"
import { Sheet } from "@/components/sheet"
import { SheetTitle } from "@/components/sheet-title"
import { WINDOW_MINUTES_RANGE } from "@/lib/limits"
import { formatMinutes } from "@/lib/time-format"
import { useSeller } from "@/providers/seller-provider"

import { useSaveSettings } from "./use-save-settings"

export const WINDOW_PRESET_MINUTES = [10, 30, 120, 1440]

export function PaymentWindowSheet(): ReactElement {
  const { t } = useTranslation()
  const { defaultWindowMin } = useSeller().settings
  const [minutes, setMinutes] = useState<number | null>(defaultWindowMin)
  const saveSettings = useSaveSettings()

  function saveWindow(): void {
    if (minutes !== null) saveSettings.run({ defaultWindowMin: minutes })
  }

  return (
    <Sheet
      footer={
        <Button label={t("common.save")} isDisabled={minutes === null} onPress={saveWindow} />
      }
    >
      <SheetTitle title={t("settings.paymentWindow")} text={t("settings.paymentWindowText")} />
      <MinutesPicker
        presets={WINDOW_PRESET_MINUTES}
        range={WINDOW_MINUTES_RANGE}
        initialMinutes={defaultWindowMin}
        getPresetLabel={(preset) => formatMinutes(preset, t)}
        onChange={setMinutes}
      />
    </Sheet>
  )
}
