import type { UndoEntry } from "@/store/undo-entries"
import { getPrecedence } from "@/test/server/merge"
import type { TestPhone } from "@/test/server/test-phone"

/** Something that a phone stores: an event, a tombstone or a version of a merge group. */
type Fact = { orderId: string | null; precedence: string }

type Snapshot = { facts: Map<string, Fact>; deferredIds: Set<unknown>; deletedIds: Set<unknown> }

const FACTS_SQL = `
  select 'settings', null, field_updated_at, null from settings
  union all select 'session ' || id, null, field_updated_at, null from live_sessions
  union all select 'customer ' || id, null, field_updated_at, null from customers
  union all select 'order ' || id, id, field_updated_at, status from orders
  union all select 'event ' || id, order_id, '{}', null from order_events
  union all select 'deletion ' || id, id, '{}', null from deleted_orders`

const REVIVED_ORDERS_SQL = "select id from orders where id in (select id from deleted_orders)"

const REOPENED_ORDERS_SQL = `
  select id from orders where status in ('pending', 'waitlisted')
    and id in (select order_id from order_events where type in ('paid', 'cancelled'))`

async function readSnapshot(phone: TestPhone): Promise<Snapshot> {
  const facts = new Map<string, Fact>()
  for (const [name, id, timestamps, status] of await phone.selectRows(FACTS_SQL)) {
    const orderId = id === null ? null : String(id)
    const record = { fieldUpdatedAt: JSON.parse(String(timestamps)), status: String(status) }
    facts.set(String(name), { orderId, precedence: "" })
    for (const group of Object.keys(record.fieldUpdatedAt)) {
      facts.set(`${name} ${group}`, { orderId, precedence: getPrecedence(record, group) })
    }
  }
  return {
    facts,
    deferredIds: new Set(await phone.selectValues("select order_id from sync_deferrals")),
    deletedIds: new Set(await phone.selectValues("select id from deleted_orders")),
  }
}

/** A fact may be superseded by a later version, or erased by the deletion of its order. */
function listLostFacts(expectedFacts: Map<string, Fact>, snapshot: Snapshot): string[] {
  const lostFacts = [...expectedFacts].filter(([name, expected]) => {
    const actual = snapshot.facts.get(name)
    return actual
      ? actual.precedence < expected.precedence
      : !snapshot.deletedIds.has(expected.orderId)
  })
  return lostFacts.map(([name]) => name)
}

/**
 * A fact is final once no Undo is offered for its order. No phone may ever lose a final fact, and
 * in the end every phone must have them all. So no order goes missing, reopens or returns.
 */
export class InvariantChecker {
  private readonly factsByPhone = new Map<TestPhone, Map<string, Fact>>()
  private readonly allFacts = new Map<string, Fact>()
  private readonly undoneEventIds: unknown[] = []
  /** Holds an id once for each deletion that was not undone. */
  private readonly deletedOrderIds: string[] = []

  recordDeletion(orderId: string): void {
    this.deletedOrderIds.push(orderId)
  }

  recordUndo({ changes }: UndoEntry): void {
    for (const { before, eventId } of changes) {
      if (eventId !== null) this.undoneEventIds.push(eventId)
      else this.deletedOrderIds.splice(this.deletedOrderIds.indexOf(before.id), 1)
    }
  }

  /** Call when a sign-out erases the phone's file. */
  resetPhone(phone: TestPhone): void {
    this.factsByPhone.delete(phone)
  }

  async checkStep(phone: TestPhone): Promise<void> {
    const snapshot = await readSnapshot(phone)
    const phoneFacts = this.factsByPhone.get(phone) ?? new Map<string, Fact>()
    const lostFacts = listLostFacts(phoneFacts, snapshot)
    if (lostFacts.length > 0) throw new Error(`The phone lost: ${lostFacts.join(", ")}`)
    const [revivedId] = await phone.selectValues(REVIVED_ORDERS_SQL)
    if (revivedId) throw new Error(`Deleted order ${revivedId} returned`)

    for (const [name, fact] of snapshot.facts) {
      if (snapshot.deferredIds.has(fact.orderId)) continue
      phoneFacts.set(name, fact)
      if (fact.precedence >= (this.allFacts.get(name)?.precedence ?? ""))
        this.allFacts.set(name, fact)
    }
    this.factsByPhone.set(phone, phoneFacts)
  }

  async checkFinalState(phone: TestPhone): Promise<void> {
    const snapshot = await readSnapshot(phone)
    const eventIds = await phone.selectValues("select id from order_events")
    expect({
      outboxRows: await phone.selectRows("select * from outbox"),
      lostFacts: listLostFacts(this.allFacts, snapshot),
      reopenedOrderIds: await phone.selectValues(REOPENED_ORDERS_SQL),
      undoneEventIds: eventIds.filter((id) => this.undoneEventIds.includes(id)),
      deletedOrderIds: snapshot.deletedIds,
    }).toEqual({
      outboxRows: [],
      lostFacts: [],
      reopenedOrderIds: [],
      undoneEventIds: [],
      deletedOrderIds: new Set(this.deletedOrderIds),
    })
  }
}
