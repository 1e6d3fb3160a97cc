import type { AlertText, Notifier } from "@/services/services"

type ScheduledAlert = AlertText & { orderId: string; at: number }

type NotifierCall = { method: keyof Notifier; orderId?: string }

export class FakeNotifier implements Notifier {
  calls: NotifierCall[] = []
  scheduledAlerts: ScheduledAlert[] = []

  async schedule(orderId: string, date: Date, text: AlertText): Promise<void> {
    const at = date.getTime()
    this.calls.push({ method: "schedule", orderId })
    this.scheduledAlerts = this.scheduledAlerts.filter(
      (alert) => alert.orderId !== orderId || alert.at !== at,
    )
    this.scheduledAlerts.push({ orderId, at, ...text })
  }

  async cancel(orderId: string): Promise<void> {
    this.calls.push({ method: "cancel", orderId })
    this.scheduledAlerts = this.scheduledAlerts.filter((alert) => alert.orderId !== orderId)
  }

  async cancelAllAlerts(): Promise<void> {
    this.calls.push({ method: "cancelAllAlerts" })
    this.scheduledAlerts = []
  }
}
