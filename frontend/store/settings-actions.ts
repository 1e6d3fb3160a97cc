import { enqueueRecords, SINGLETON_RECORD_ID } from "@/db/outbox"
import { savePreferences, saveQrImage, type Preferences } from "@/db/singletons"
import type { Settings } from "@/lib/records"

import type { RunAction } from "./record-writer"

export type SettingsChanges = Partial<Pick<Settings, keyof Settings["fieldUpdatedAt"]>>

export type SettingsActions = {
  updateSettings(changes: SettingsChanges): Promise<void>
  /** Null removes the image. */
  setQrImage(pngBase64: string | null): Promise<void>
  updatePreferences(changes: Partial<Preferences>): Promise<void>
}

export function createSettingsActions(runAction: RunAction): SettingsActions {
  return {
    updateSettings: (changes) => runAction((writer) => writer.updateSettings(changes)),

    setQrImage: (pngBase64) =>
      runAction(async ({ tx }) => {
        await saveQrImage(tx, { pngBase64, hash: null })
        await enqueueRecords(tx, "qrImage", [SINGLETON_RECORD_ID])
      }),

    updatePreferences: (changes) => runAction(({ tx }) => savePreferences(tx, changes)),
  }
}
