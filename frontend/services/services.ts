export type Unsubscribe = () => void

export type SqlValue = string | number | Uint8Array | null

export type SqliteConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>
  close(): Promise<void>
}

export type DatabaseFiles = {
  openDatabase(fileName: string): Promise<SqliteConnection>
  /** The database must be closed. Resolves when the file does not exist. */
  deleteDatabase(fileName: string): Promise<void>
}

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export type SocketHandlers = {
  onOpen(): void
  onMessage(data: string): void
  onClose(): void
}

export type Socket = {
  send(data: string): void
  close(): void
}

export type Transport = {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string
  fetch(url: string, init: RequestInit): Promise<Response>
  openSocket(url: string, handlers: SocketHandlers): Socket
  /** Wraps a PNG in a value that `fetch` accepts as a `FormData` part. */
  createPngFormPart(pngBase64: string): Promise<Blob>
}

export type AppLifecycle = {
  isInForeground(): boolean
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe
}

/** The operating system's report can be wrong: use it as a hint, never as a gate. */
export type NetworkMonitor = {
  isConnected(): Promise<boolean>
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe
}

export type AlertText = { title: string; body: string }

export type Notifier = {
  /** An order can have several alerts. The same `orderId` and `at` replace an earlier alert. */
  schedule(orderId: string, at: Date, text: AlertText): Promise<void>
  /** Cancels the order's scheduled alerts and dismisses its delivered ones. */
  cancel(orderId: string): Promise<void>
  cancelAllAlerts(): Promise<void>
}

/** "requestable" means that the system prompt can still be shown. */
export type AlertPermission = "granted" | "requestable" | "denied"

export type AlertAccess = {
  getPermission(): Promise<AlertPermission>
  requestPermission(): Promise<AlertPermission>
  /** Sets the name under which Android's settings list the alerts. */
  setChannelName(name: string): Promise<void>
  openSystemSettings(): Promise<void>
  /** True on Android 12 and later, where on-time alerts need a separate system setting. */
  hasExactAlarmSetting: boolean
  openExactAlarmSettings(): Promise<void>
  /** Also reports the tap that launched the app. `orderId` is the value given to `schedule`. */
  subscribeToTaps(listener: (orderId: string) => void): Unsubscribe
}

export type MessageSharing = {
  copyText(text: string): Promise<void>
  /** Opens the chat with `phone` (E.164), or the chat picker when `phone` is null. */
  openWhatsApp(phone: string | null, text: string): Promise<"opened" | "not_found">
  shareImage(pngBase64: string): Promise<void>
  shareText(text: string): Promise<void>
}

export type QrImagePicker = {
  /** Resolves to a cropped, resized PNG in base64, or null when the picker is dismissed. */
  pickQrImage(): Promise<string | null>
}

export type HapticKind = "selection" | "success" | "warning"

export type DeviceLocale = {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[]
  regionCode: string | null
  currencyCode: string | null
  uses24HourClock: boolean
}

export type Device = {
  getLocale(): DeviceLocale
  playHaptic(kind: HapticKind): void
  setKeepAwake(isEnabled: boolean): void
  hideSplashScreen(): void
}

/** Everything that the app needs from outside JavaScript. Each entry point supplies its own. */
export type Services = {
  /** Device time in epoch milliseconds. */
  getNow(): number
  createId(): string
  databaseFiles: DatabaseFiles
  /** Encrypted. On iOS it survives an uninstall, and reads reject before the first unlock. */
  secureStorage: KeyValueStorage
  /** Unencrypted, shared by all sellers on the phone, and erased by an uninstall. */
  deviceStorage: KeyValueStorage
  transport: Transport
  lifecycle: AppLifecycle
  network: NetworkMonitor
  notifier: Notifier
  alertAccess: AlertAccess
  sharing: MessageSharing
  qrImagePicker: QrImagePicker
  device: Device
}
