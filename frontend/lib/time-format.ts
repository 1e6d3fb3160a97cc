import { format } from "date-fns/format"
import { isSameDay } from "date-fns/isSameDay"
import { isSameYear } from "date-fns/isSameYear"
import { enUS } from "date-fns/locale/en-US"
import { es } from "date-fns/locale/es"
import { ptBR } from "date-fns/locale/pt-BR"

import type { Language, Translate } from "@/locales"

type Time = string | number

export type DateFormatters = ReturnType<typeof createDateFormatters>

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const DAY_MS = 24 * HOUR_MS

const DATE_STYLES = {
  en: { locale: enUS, dayPattern: "MMM d" },
  es: { locale: es, dayPattern: "d MMM" },
  pt: { locale: ptBR, dayPattern: "d MMM" },
}

/** Returns "12:40". */
export function formatMinutesAndSeconds(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
}

/** Returns "3 min", "2 h", "1 h 12 min" or "2 days", rounded down. */
export function formatDuration(durationMs: number, translate: Translate): string {
  if (durationMs > DAY_MS) return translate("time.days", { count: Math.floor(durationMs / DAY_MS) })
  const hours = Math.floor(durationMs / HOUR_MS)
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS)
  if (hours === 0) return translate("time.minutes", { minutes })
  return minutes === 0
    ? translate("time.hours", { hours })
    : translate("time.hoursAndMinutes", { hours, minutes })
}

export function formatMinutes(minutes: number, translate: Translate): string {
  return formatDuration(minutes * MINUTE_MS, translate)
}

export function formatCountdown(deadlineAt: string, now: number, translate: Translate): string {
  const remainingMs = Date.parse(deadlineAt) - now
  if (remainingMs >= HOUR_MS)
    return translate("time.left", { duration: formatDuration(remainingMs, translate) })
  if (remainingMs > 0)
    return translate("time.left", { duration: formatMinutesAndSeconds(remainingMs) })
  if (remainingMs > -MINUTE_MS) return translate("time.late")
  return translate("time.lateBy", { duration: formatDuration(-remainingMs, translate) })
}

export function createDateFormatters(language: Language, uses24HourClock: boolean, now: number) {
  const { locale, dayPattern } = DATE_STYLES[language]
  const timePattern = uses24HourClock ? "HH:mm" : "h:mm a"

  function addYear(pattern: string, time: Time): string {
    return isSameYear(time, now) ? pattern : `${pattern} yyyy`
  }

  return {
    /** Returns "Jan 8". */
    formatDay: (time: Time): string => format(time, dayPattern, { locale }),

    /** Returns "7:52 PM" today, and "Jan 9, 7:52 PM" on another day. */
    formatTime: (time: Time): string =>
      format(
        time,
        isSameDay(time, now) ? timePattern : `${addYear(dayPattern, time)}, ${timePattern}`,
        { locale },
      ),

    /** Returns "Tue, Jan 5". */
    formatWeekday: (time: Time): string => format(time, `EEE, ${dayPattern}`, { locale }),

    /** Returns "January" this year, and "December 2026" in another. */
    formatMonth(time: Time): string {
      const month = format(time, addYear("LLLL", time), { locale })
      return month.charAt(0).toUpperCase() + month.slice(1)
    },
  }
}
