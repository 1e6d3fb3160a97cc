import { DeleteAccountSheet } from "@/screens/account/delete-account-sheet"
import { PasswordScreen } from "@/screens/account/password-screen"
import { SignOutSheet } from "@/screens/account/sign-out-sheet"
import { SyncStatusScreen } from "@/screens/account/sync-status-screen"
import { AlertPermissionSheet } from "@/screens/alerts/alert-permission-sheet"
import { ExactAlarmsSheet } from "@/screens/alerts/exact-alarms-sheet"
import { CustomerScreen } from "@/screens/customer/customer-screen"
import { EditCustomerSheet } from "@/screens/customer/edit-customer-sheet"
import { MergeCustomersSheet } from "@/screens/customer/merge-customers-sheet"
import { MergeTargetScreen } from "@/screens/customer/merge-target-screen"
import { MessageScreen } from "@/screens/message/message-screen"
import { OrderScreen } from "@/screens/order/order-screen"
import { CancelOrdersSheet } from "@/screens/order-sheets/cancel-orders-sheet"
import { ConfirmPaymentSheet } from "@/screens/order-sheets/confirm-payment-sheet"
import { DeleteOrderSheet } from "@/screens/order-sheets/delete-order-sheet"
import { EditOrderSheet } from "@/screens/order-sheets/edit-order-sheet"
import { ExtendOrdersSheet } from "@/screens/order-sheets/extend-orders-sheet"
import { PromoteOrdersSheet } from "@/screens/order-sheets/promote-orders-sheet"
import { EarlierOrdersScreen } from "@/screens/orders/earlier-orders-screen"
import { QuickAddSheet } from "@/screens/quick-add/quick-add-sheet"
import { SearchScreen } from "@/screens/search/search-screen"
import { EndSessionSheet } from "@/screens/session/end-session-sheet"
import { RenameSessionSheet } from "@/screens/session/rename-session-sheet"
import { RestartSessionSheet } from "@/screens/session/restart-session-sheet"
import { SessionCurrencySheet } from "@/screens/session/session-currency-sheet"
import { SessionScreen } from "@/screens/session/session-screen"
import { LanguageSheet } from "@/screens/settings/language-sheet"
import { PaymentQrScreen } from "@/screens/settings/payment-qr-screen"
import { PaymentWindowSheet } from "@/screens/settings/payment-window-sheet"
import { CountryScreen, CurrencyScreen } from "@/screens/settings/region-screens"
import { TemplateScreen } from "@/screens/settings/template-screen"
import { SetupCountryScreen, SetupCurrencyScreen } from "@/screens/setup/setup-pickers"
import { SetupScreen } from "@/screens/setup/setup-screen"

export const SCREENS = {
  Order: OrderScreen,
  EarlierOrders: EarlierOrdersScreen,
  Search: SearchScreen,
  Message: MessageScreen,
  Customer: CustomerScreen,
  MergeTarget: MergeTargetScreen,
  Session: SessionScreen,
  Setup: SetupScreen,
  SetupCountry: SetupCountryScreen,
  SetupCurrency: SetupCurrencyScreen,
  Country: CountryScreen,
  Currency: CurrencyScreen,
  PaymentQr: PaymentQrScreen,
  Template: TemplateScreen,
  Password: PasswordScreen,
  SyncStatus: SyncStatusScreen,
}

/** The screen below a sheet stays visible. */
export const SHEETS = {
  QuickAdd: QuickAddSheet,
  EditOrder: EditOrderSheet,
  ConfirmPayment: ConfirmPaymentSheet,
  ExtendOrders: ExtendOrdersSheet,
  CancelOrders: CancelOrdersSheet,
  DeleteOrder: DeleteOrderSheet,
  PromoteOrders: PromoteOrdersSheet,
  EditCustomer: EditCustomerSheet,
  MergeCustomers: MergeCustomersSheet,
  SessionCurrency: SessionCurrencySheet,
  AlertPermission: AlertPermissionSheet,
  ExactAlarms: ExactAlarmsSheet,
  EndSession: EndSessionSheet,
  RenameSession: RenameSessionSheet,
  RestartSession: RestartSessionSheet,
  PaymentWindow: PaymentWindowSheet,
  Language: LanguageSheet,
  SignOut: SignOutSheet,
  DeleteAccount: DeleteAccountSheet,
}
