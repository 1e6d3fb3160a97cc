import { getRegionCurrency } from "@/lib/regions"
import { device as phoneDevice } from "@/services/device/device"
import type { Device } from "@/services/services"

export const device: Device = {
  ...phoneDevice,

  // A browser reports no currency or clock setting, so both are derived from its language.
  getLocale() {
    const locale = phoneDevice.getLocale()
    const hourFormat = new Intl.DateTimeFormat(locale.languageTags, { hour: "numeric" })
    return {
      ...locale,
      currencyCode: getRegionCurrency(locale.regionCode),
      uses24HourClock: !hourFormat.resolvedOptions().hour12,
    }
  },
}
