import type { Claim } from "./phone"
import type { OrderFields } from "./scenario"

export const JACKET_CLAIM: Claim = {
  itemDescription: "Red jacket",
  price: "15.00",
  customerName: "Ana",
}

export const ANA_JACKET: OrderFields = {
  customerName: "Ana",
  itemDescription: "Red jacket",
  priceMinor: 1500,
}

export const ANA_SCARF: OrderFields = {
  customerName: "Ana",
  itemDescription: "Silk scarf",
  priceMinor: 500,
  minutesLeft: 22,
}

export const BEA_BOOTS: OrderFields = {
  customerName: "Bea",
  itemDescription: "Leather boots",
  priceMinor: 4000,
  minutesLeft: 25,
}

export const BEA_WAITLISTED_JACKET: OrderFields = {
  ...ANA_JACKET,
  customerName: "Bea",
  status: "waitlisted",
}
