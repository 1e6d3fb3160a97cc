import fc from "fast-check"

import { isNonEmpty } from "@/lib/collections"
import { waitUntilIdle } from "@/test/server/fake-time"
import type { TestPhone } from "@/test/server/test-phone"

import { ENVIRONMENT_STEPS } from "./environment-steps"
import { SELLER_STEPS } from "./seller-steps"
import { completeSync, Simulation, type TestServer } from "./simulation"
import type { StepContext } from "./step"

const STEP_COUNT = 50

/** A push, a push of the children that waited for another phone's records, and a pull. */
const FINAL_SYNC_ROUND_COUNT = 3

const WEIGHTED_STEPS = Object.entries({ ...SELLER_STEPS, ...ENVIRONMENT_STEPS }).flatMap(
  ([name, step]) => Array.from({ length: step.weight }, () => ({ name, ...step })),
)

const COMPARED_QUERIES = [
  "select currency, default_window_min, message_template, notifications_on, phone_region from settings",
  "select id, title, currency, started_at, ended_at from live_sessions order by id",
  "select id, name, phone, last_used_at, merged_into_id, canonical_id from customers order by id",
  `select id, session_id, customer_id, customer_name, item_description, item_code, price_minor,
    status, reserved_at, deadline_at, extensions_count, paid_at, cancelled_at, cancel_reason,
    message_sent_at, updated_at, sort_key from orders order by id`,
  "select * from order_events order by id",
  "select id from deleted_orders order by id",
  "select * from session_totals where order_count > 0 order by session_id, status",
  // The server re-encodes the image, which keeps its size: the first 24 bytes of a PNG.
  "select hash, substr(png_base64, 1, 32), qr_image_hash from qr_image, settings",
]

export function listSeeds(countVariable: string | undefined, defaultCount: number): number[] {
  const firstSeed = Number(process.env.CONVERGENCE_FIRST_SEED ?? 1)
  const length = Number(countVariable ?? defaultCount)
  return Array.from({ length }, (_, index) => firstSeed + index)
}

function createItemPicker(seed: number): StepContext["pickItem"] {
  const [numbers] = fc.sample(fc.infiniteStream(fc.nat()), { seed, numRuns: 1, unbiased: true })
  return (items) => {
    const item = items[numbers?.next().value % items.length]
    if (item === undefined) throw new Error("items must not contain undefined")
    return item
  }
}

function readComparedRows(phone: TestPhone): Promise<unknown[]> {
  return Promise.all(COMPARED_QUERIES.map((sql) => phone.selectRows(sql)))
}

async function runRandomSteps(simulation: Simulation, seed: number, log: string[]): Promise<void> {
  const { devices, invariants } = simulation
  if (!isNonEmpty(devices) || !isNonEmpty(WEIGHTED_STEPS)) throw new Error("Nothing to run")
  const pickItem = createItemPicker(seed)
  for (let index = 0; index < STEP_COUNT; index += 1) {
    const device = pickItem(devices)
    const step = pickItem(WEIGHTED_STEPS)
    log.push(`${devices.indexOf(device)}:${step.name}`)
    await step.run({ ...device, simulation, pickItem })
    await waitUntilIdle()
    await invariants.checkStep(device.phone)
  }
}

async function checkConvergence(simulation: Simulation): Promise<void> {
  const { devices, invariants } = simulation
  for (const { phone } of devices) await phone.store.undo.getState().expireAllEntries()
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round += 1) {
    for (const device of devices) {
      await waitUntilIdle()
      await invariants.checkStep(device.phone)
      await completeSync(device)
    }
  }

  // A new phone holds exactly what the server has.
  const newDevice = await simulation.addDevice()
  await completeSync(newDevice)
  const serverRows = await readComparedRows(newDevice.phone)
  for (const { phone } of devices) {
    await invariants.checkFinalState(phone)
    expect(await readComparedRows(phone)).toEqual(serverRows)
  }
}

/** Takes three phones through random steps, lets them sync without faults, and compares them. */
export async function runHistory(server: TestServer, seed: number): Promise<void> {
  const simulation = new Simulation(server, seed)
  const consoleError = jest.spyOn(console, "error")
  const log: string[] = []
  try {
    while (simulation.devices.length < 3) await simulation.addDevice()
    await waitUntilIdle()
    await runRandomSteps(simulation, seed, log)
    await checkConvergence(simulation)
    expect(consoleError).not.toHaveBeenCalled()
  } catch (error) {
    console.info(`Steps of seed ${seed}, as device:step\n${log.join(" ")}`)
    throw error
  } finally {
    for (const { phone } of simulation.devices) await phone.killApp()
  }
}
