import { device as phoneDevice } from "@/services/device/device"
import type { Device } from "@/services/services"

export const device: Device = {
  ...phoneDevice,

  // A browser reports no clock setting, so it is derived from the language.
  getLocale() {
    const locale = phoneDevice.getLocale()
    const hourFormat = new Intl.DateTimeFormat(locale.languageTags, { hour: "numeric" })
    return { ...locale, uses24HourClock: !hourFormat.resolvedOptions().hour12 }
  },
}
