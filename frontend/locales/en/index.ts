import { account } from "./account"
import { alerts } from "./alerts"
import { common } from "./common"
import { customers } from "./customers"
import { messages } from "./messages"
import { order } from "./order"
import { orders } from "./orders"
import { quickAdd } from "./quick-add"
import { search } from "./search"
import { sessions } from "./sessions"
import { settings } from "./settings"
import { sync } from "./sync"
import { time } from "./time"
import { validation } from "./validation"

export const en = {
  account,
  alerts,
  common,
  customers,
  messages,
  order,
  orders,
  quickAdd,
  search,
  sessions,
  settings,
  sync,
  time,
  validation,
}

/** Every other language has this type, so a missing key fails the type check. */
export type Translations = typeof en
