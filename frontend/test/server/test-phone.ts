import { createI18n } from "@/locales"
import type { Services, SqliteConnection, SqlValue, Transport } from "@/services/services"
import { createAccountStore, type AccountState } from "@/store/account/account-store"
import type { SellerStore } from "@/store/seller-store"
import { createFakeServices } from "@/test/fake-services"

type AppProcess = {
  accountStore: ReturnType<typeof createAccountStore>
  /** The process freezes when it tries to run one more SQL statement than this. */
  remainingStatementCount: number
}

const i18n = createI18n("en")

function waitForever(): Promise<never> {
  return new Promise(() => {})
}

/** The app's real stores, SQLite and sync code, in a process that a test can kill and relaunch. */
export class TestPhone {
  readonly services = createFakeServices()
  clockSkewMs = 0
  private appProcess: AppProcess | null = null
  private connection: SqliteConnection | null = null

  constructor(transport: Transport) {
    this.services.transport = transport
    this.services.getNow = () => Date.now() + this.clockSkewMs
  }

  get account(): AccountState {
    if (!this.appProcess) throw new Error("The app is not running")
    return this.appProcess.accountStore.getState()
  }

  get store(): SellerStore {
    const { status } = this.account
    if (status.phase !== "signedIn") throw new Error(`Expected phase signedIn, got ${status.phase}`)
    return status.sellerStore
  }

  async launchApp(): Promise<void> {
    const { transport, databaseFiles } = this.services
    const isFrozen = () => appProcess.remainingStatementCount < 0
    const services: Services = {
      ...this.services,
      transport: {
        ...transport,
        fetch: (url, init) => (isFrozen() ? waitForever() : transport.fetch(url, init)),
      },
      databaseFiles: {
        deleteDatabase: (fileName) => databaseFiles.deleteDatabase(fileName),
        openDatabase: async (fileName) => {
          const connection = await databaseFiles.openDatabase(fileName)
          this.connection = connection
          return {
            close: () => this.closeConnection(),
            execute: (sql, parameters) => {
              appProcess.remainingStatementCount -= 1
              if (isFrozen()) return waitForever()
              this.onStatement(sql)
              return connection.execute(sql, parameters)
            },
          }
        },
      },
    }
    const appProcess: AppProcess = {
      accountStore: createAccountStore(services, i18n),
      remainingStatementCount: Infinity,
    }
    this.appProcess = appProcess
    await this.account.restoreSignIn()
  }

  /** Replace to observe the app's SQL, or to throw a database error. */
  onStatement: (sql: string) => void = () => {}

  freezeAfterStatements(statementCount: number): void {
    if (this.appProcess) this.appProcess.remainingStatementCount = statementCount
  }

  /** Ends the process without warning: an open transaction rolls back, and nothing more is sent. */
  async killApp(): Promise<void> {
    this.freezeAfterStatements(-1)
    // The frozen store cannot write any more, so this only removes its timers and listeners.
    if (this.account.status.phase === "signedIn") void this.store.close()
    // The rollback fails when no transaction is open.
    await Promise.allSettled([this.connection?.execute("rollback", [])])
    await this.closeConnection()
  }

  async restartApp(): Promise<void> {
    await this.killApp()
    await this.launchApp()
  }

  /** Bypasses the app's queue, so call it only while the app is idle. */
  async selectRows(sql: string): Promise<SqlValue[][]> {
    if (!this.connection) throw new Error("No database is open")
    return this.connection.execute(sql, [])
  }

  async selectValues(sql: string): Promise<SqlValue[]> {
    return (await this.selectRows(sql)).flat()
  }

  private async closeConnection(): Promise<void> {
    await this.connection?.close()
    this.connection = null
  }
}
