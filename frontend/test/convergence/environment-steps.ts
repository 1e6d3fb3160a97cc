// What the network, the clocks, the operating system and the server's operator do.
import { waitUntilIdle } from "@/test/server/fake-time"

import { completeSync } from "./simulation"
import type { Step, StepContext } from "./step"

const HOUR_MS = 3_600_000

async function ensureRequestInFlight({ phone, link }: StepContext): Promise<void> {
  if (link.isIdle) void phone.store.sync.syncNow()
  await waitUntilIdle()
}

export const ENVIRONMENT_STEPS: Record<string, Step> = {
  completeSync: { weight: 16, run: completeSync },

  deliverMessage: { weight: 14, run: ({ link }) => link.deliverMessage() },

  completeExchange: {
    weight: 10,
    async run(context) {
      await ensureRequestInFlight(context)
      await context.link.deliverRequest()
      await context.link.deliverMessage()
    },
  },

  dropMessage: { weight: 4, run: ({ link }) => link.dropMessage() },

  dropResponse: {
    weight: 4,
    async run(context) {
      await ensureRequestInFlight(context)
      await context.link.deliverRequest()
      context.link.dropMessage()
    },
  },

  // Expires Undo offers, requests, backoffs and, at the longest, access tokens.
  advanceTime: {
    weight: 9,
    run: ({ pickItem }) => jest.advanceTimersByTime(pickItem([1, 2_000, 11_000, 31_000, 960_000])),
  },

  skewClock: {
    weight: 3,
    run({ phone, pickItem }) {
      phone.clockSkewMs = pickItem([0, -3_000, 3_000, -HOUR_MS, HOUR_MS, 48 * HOUR_MS])
    },
  },

  toggleForeground: {
    weight: 3,
    run: ({ phone }) => phone.services.controls.isInForeground.setState((value) => !value),
  },

  restartApp: { weight: 2, run: ({ phone }) => phone.restartApp() },

  crashDuringResponse: {
    weight: 2,
    async run(context) {
      const { phone, link, pickItem } = context
      await ensureRequestInFlight(context)
      await link.deliverRequest()
      phone.freezeAfterStatements(pickItem([1, 2, 3, 5, 8, 13]))
      await link.deliverMessage()
      await waitUntilIdle()
      await phone.restartApp()
    },
  },

  signOutAndIn: {
    weight: 1,
    async run(context) {
      const { phone, simulation } = context
      // Sign-out erases acknowledged records, of which a restored server may have no other copy.
      if (simulation.server.createBackup) return
      await phone.account.signOut()
      if (phone.services.databaseFiles.files.size === 0) simulation.invariants.resetPhone(phone)
      await simulation.signIn(context)
    },
  },

  createBackup: { weight: 3, run: ({ simulation }) => simulation.createBackup() },

  restoreBackup: {
    weight: 4,
    async run(context) {
      const { phone, simulation } = context
      if (!simulation.restoreBackup) return
      // A restore matters only for changes that the server has acknowledged.
      await phone.store.undo.getState().expireAllEntries()
      await completeSync(context)
      simulation.restoreBackup()
    },
  },
}
