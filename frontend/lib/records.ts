import type { components } from "@/services/api/schema.generated"

type Schemas = components["schemas"]

// Times in records are UTC ISO 8601 strings of one length, so they compare and sort as text.
export type Settings = Schemas["StoredSettings"]
export type LiveSession = Schemas["SessionRecord"]
export type Customer = Schemas["CustomerRecord"]
export type Order = Schemas["OrderRecord"]
export type OrderEvent = Schemas["OrderEventRecord"]

export type OrderStatus = Order["status"]

/** An order with the currency of its session, which gives `priceMinor` its meaning. */
export type PricedOrder = Order & { currency: string }

/** Amounts in different currencies are never added, so a total across sessions is a list of these. */
export type Amount = { totalMinor: number; currency: string }
