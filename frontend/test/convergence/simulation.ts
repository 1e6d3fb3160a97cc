import { createHash } from "node:crypto"

import type { Transport } from "@/services/services"
import { waitUntilIdle } from "@/test/server/fake-time"
import { TestPhone } from "@/test/server/test-phone"

import { FaultyLink } from "./faulty-link"
import { InvariantChecker } from "./invariants"

export type TestServer = {
  transport: Transport
  readSignInCode(email: string): Promise<string>
  /** Returns a function that restores the backup. Absent when the history has no restores. */
  createBackup?(email: string): () => void
}

export type Device = { phone: TestPhone; link: FaultyLink }

const MAX_MESSAGES_PER_SYNC = 2_000

async function deliverAllMessages({ link }: Device): Promise<void> {
  for (let messageCount = 0; messageCount < MAX_MESSAGES_PER_SYNC; messageCount += 1) {
    await waitUntilIdle()
    if (link.isIdle) return
    await link.deliverMessage()
  }
  throw new Error(`The sync did not end within ${MAX_MESSAGES_PER_SYNC} messages`)
}

export async function completeSync(device: Device): Promise<void> {
  void device.phone.store.sync.syncNow()
  await deliverAllMessages(device)
}

/** One seller's devices and server. */
export class Simulation {
  readonly email = `seller-${crypto.randomUUID()}@example.com`
  readonly devices: Device[] = []
  readonly invariants = new InvariantChecker()
  restoreBackup: (() => void) | undefined
  private idCount = 0

  constructor(
    readonly server: TestServer,
    private readonly seed: number,
  ) {
    this.createBackup()
  }

  createBackup(): void {
    this.restoreBackup = this.server.createBackup?.(this.email)
  }

  async addDevice(): Promise<Device> {
    const link = new FaultyLink(this.server.transport)
    const device = { phone: new TestPhone(link.transport), link }
    device.phone.services.createId = () => this.createId()
    // Planning alerts would take time and change no synced row.
    device.phone.services.controls.alertPermission.setState("denied")
    await device.phone.launchApp()
    this.devices.push(device)
    await this.signIn(device)
    return device
  }

  async signIn({ phone }: Device): Promise<void> {
    expect(await phone.account.requestCode(this.email)).toEqual({ ok: true, value: null })
    const code = await this.server.readSignInCode(this.email)
    expect(await phone.account.signInWithCode(this.email, code)).toEqual({ ok: true, value: null })
  }

  private createId(): string {
    this.idCount += 1
    const hex = createHash("md5").update(`${this.seed} ${this.idCount}`).digest("hex")
    return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-")
  }
}
