import type { NavigatorScreenParams, StaticScreenProps } from "@react-navigation/native"

import type { MessageScope } from "@/db/queries/order-overview"

export type TabRoutes = {
  Orders: undefined
  Customers: undefined
  Sessions: undefined
  Settings: undefined
}

/** With `sourceOrderId`, the form starts as a copy of that cancelled order. */
export type QuickAddParams = { sourceOrderId?: string }

/** With `quickAdd`, Quick Add opens once the session has started. */
export type SessionStartParams = { quickAdd?: QuickAddParams }

export type RootRoutes = {
  SignIn: undefined
  SignInCode: { email: string }

  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Order: { orderId: string }
  EarlierOrders: undefined
  Search: undefined
  Message: { scope: MessageScope; offersNextCustomer?: boolean }
  Customer: { customerId: string }
  MergeTarget: { customerId: string }
  Session: { sessionId: string }
  Setup: { region?: string; currency?: string }
  SetupCountry: { region: string | null }
  SetupCurrency: { currency: string }
  Country: undefined
  Currency: undefined
  PaymentQr: undefined
  Template: undefined
  Password: undefined
  SyncStatus: undefined

  QuickAdd: QuickAddParams
  EditOrder: { orderId: string }
  ConfirmPayment: { orderIds: string[] }
  ExtendOrders: { orderIds: string[] }
  CancelOrders: { orderIds: string[] }
  DeleteOrder: { orderId: string }
  PromoteOrders: { orderIds: string[] }
  EditCustomer: { customerId: string }
  MergeCustomers: { sourceId: string; targetId: string }
  SessionCurrency: SessionStartParams & { deviceCurrency: string }
  AlertPermission: SessionStartParams
  ExactAlarms: SessionStartParams
  EndSession: { sessionId: string }
  RenameSession: { sessionId: string; title: string }
  RestartSession: { sessionCurrency: string }
  PaymentWindow: undefined
  Language: undefined
  SignOut: undefined
  DeleteAccount: undefined
}

export type ScreenProps<Name extends keyof RootRoutes> = StaticScreenProps<RootRoutes[Name]>
