// What a seller does on one phone. A step whose target does not exist does nothing.
import { isNonEmpty } from "@/lib/collections"
import type { OrderInput } from "@/lib/validation"
import type { SettingsChanges } from "@/store/settings-actions"
import { QR_IMAGES } from "@/test/server/sample-records"

import type { Step, StepContext } from "./step"

const NAMES = ["Ana", "Luis", "María", "Zoë 🌸"] as const
const PHONES = [null, "+59171234567", "+5511912345678"] as const
const ITEM_CODES = ["A1", "A2", "A3", null] as const
const PRICES = [100, 1550, 99_900] as const

async function pickId({ phone, pickItem }: StepContext, source: string): Promise<string | null> {
  const ids = await phone.selectValues(`select id from ${source} order by id`)
  return isNonEmpty(ids) ? String(pickItem(ids)) : null
}

/** `source` is the SQL, from the table name on, that selects the records to pick from. */
function createRecordStep(
  weight: number,
  source: string,
  runAction: (id: string, context: StepContext) => Promise<unknown>,
): Step {
  return {
    weight,
    async run(context) {
      const id = await pickId(context, source)
      if (id !== null) await runAction(id, context)
    },
  }
}

export const SELLER_STEPS: Record<string, Step> = {
  createOrder: {
    weight: 12,
    async run({ phone, pickItem }) {
      const session = await phone.store.actions.startSession("Live")
      const input = {
        itemCode: pickItem(ITEM_CODES),
        itemDescription: "Red jacket",
        priceMinor: pickItem(PRICES),
        customerName: pickItem(NAMES),
        phone: pickItem(PHONES),
      }
      await phone.store.actions.createOrder(
        session.id,
        input,
        pickItem(["waitlist", "allow"] as const),
      )
    },
  },

  editOrder: createRecordStep(5, "orders", (id, { phone, pickItem }) =>
    phone.store.actions.editOrder(
      id,
      pickItem<Partial<OrderInput>>([
        { priceMinor: pickItem(PRICES) },
        { itemCode: pickItem(ITEM_CODES) },
        { itemDescription: pickItem(["Blue scarf", "Green hat"]) },
        { customerName: pickItem(NAMES) },
      ]),
      "allow",
    ),
  ),

  confirmPayment: createRecordStep(5, "orders where status = 'pending'", (id, { phone }) =>
    phone.store.actions.confirmPayment([id]),
  ),

  extendAllOrders: {
    weight: 2,
    async run({ phone, pickItem }) {
      const ids = await phone.selectValues("select id from orders")
      await phone.store.actions.extendOrders(ids.map(String), pickItem([5, 60]))
    },
  },

  cancelOrder: createRecordStep(5, "orders where status <> 'paid'", async (id, context) => {
    const { actions } = context.phone.store
    const { promotableOrderIds } = await actions.cancelOrders(
      [id],
      context.pickItem([null, "Late"]),
    )
    for (const orderId of promotableOrderIds) await actions.promoteOrder(orderId)
  }),

  promoteOrder: createRecordStep(2, "orders where status = 'waitlisted'", (id, { phone }) =>
    phone.store.actions.promoteOrder(id, "allow"),
  ),

  deleteOrder: createRecordStep(3, "orders", async (id, { phone, simulation }) => {
    // No screen shows an order before its session and customer arrive, so it cannot be deleted yet.
    const [order] = await phone.store.queries.listOrders([id]).queryFn()
    if (!order) return
    await phone.store.actions.deleteOrder(id)
    simulation.invariants.recordDeletion(id)
  }),

  markMessageSent: createRecordStep(2, "orders", (id, { phone }) =>
    phone.store.actions.markMessageSent([id]),
  ),

  keepAsPaid: createRecordStep(2, "orders where status = 'cancelled'", (id, { phone }) =>
    phone.store.actions.keepAsPaid(id),
  ),

  undoAction: {
    weight: 6,
    async run({ phone, simulation, pickItem }) {
      const { entries, undoAction } = phone.store.undo.getState()
      if (!isNonEmpty(entries)) return
      const entry = pickItem(entries)
      const { outcome } = await undoAction(entry.id)
      if (outcome === "undone") simulation.invariants.recordUndo(entry)
    },
  },

  renameSession: createRecordStep(1, "live_sessions", (id, { phone, pickItem }) =>
    phone.store.actions.renameSession(id, pickItem(["Friday", "Clearance"])),
  ),

  endSession: createRecordStep(1, "live_sessions", (id, { phone }) =>
    phone.store.actions.endSession(id),
  ),

  editCustomer: createRecordStep(2, "customers", (id, { phone, pickItem }) =>
    phone.store.actions.editCustomer(
      id,
      pickItem([{ name: pickItem(NAMES) }, { phone: pickItem(PHONES) }]),
    ),
  ),

  mergeCustomers: createRecordStep(3, "customers where id = canonical_id", async (id, context) => {
    const targetId = await pickId(context, `customers where id = canonical_id and id <> '${id}'`)
    if (targetId !== null) await context.phone.store.actions.mergeCustomers(id, targetId)
  }),

  unmergeCustomer: createRecordStep(1, "customers where id <> canonical_id", (id, { phone }) =>
    phone.store.actions.unmergeCustomer(id),
  ),

  updateSettings: {
    weight: 2,
    run: ({ phone, pickItem }) =>
      phone.store.actions.updateSettings(
        pickItem<SettingsChanges>([
          { currency: pickItem(["BOB", "USD"]) },
          { defaultWindowMin: pickItem([5, 45]) },
          { messageTemplate: pickItem([null, "Please pay"]) },
          { notificationsOn: pickItem([true, false]) },
          { phoneRegion: pickItem(["BO", "BR"]) },
        ]),
      ),
  },

  setQrImage: {
    weight: 4,
    run: ({ phone, pickItem }) => phone.store.actions.setQrImage(pickItem([null, ...QR_IMAGES])),
  },
}
