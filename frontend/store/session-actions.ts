import { findActiveSession, getSession } from "@/db/queries/sessions"
import { getSettings } from "@/db/singletons"
import type { LiveSession } from "@/lib/records"
import { toTimestamp } from "@/lib/timestamp"

import type { RunAction } from "./record-writer"

export type SessionActions = {
  /**
   * Starts a session in the currency of the settings, which `newCurrency` replaces first. An active
   * session in that currency is returned instead, and one in another currency is ended.
   */
  startSession(title: string, newCurrency?: string): Promise<LiveSession>
  endSession(sessionId: string): Promise<void>
  renameSession(sessionId: string, title: string): Promise<void>
}

export function createSessionActions(runAction: RunAction): SessionActions {
  return {
    startSession: (title, newCurrency) =>
      runAction(async (writer) => {
        if (newCurrency) await writer.updateSettings({ currency: newCurrency })
        const { currency } = await getSettings(writer.tx)
        const activeSession = await findActiveSession(writer.tx)
        if (activeSession?.currency === currency) return activeSession

        const startedAt = toTimestamp(writer.now)
        if (activeSession) await writer.updateSession(activeSession, { endedAt: startedAt })
        return writer.insertSession({ title, currency, startedAt, endedAt: null })
      }),

    endSession: (sessionId) =>
      runAction(async (writer) => {
        const session = await getSession(writer.tx, sessionId)
        if (session.endedAt === null)
          await writer.updateSession(session, { endedAt: toTimestamp(writer.now) })
      }),

    renameSession: (sessionId, title) =>
      runAction(async (writer) => {
        await writer.updateSession(await getSession(writer.tx, sessionId), { title })
      }),
  }
}
