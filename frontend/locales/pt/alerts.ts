import type { Translations } from "@/locales/en"

export const alerts: Translations["alerts"] = {
  channelName: "Alertas de pagamento",
  warningTitle: "Faltam {{minutes}} min para {{name}}",
  lateTitle: "O prazo de {{name}} venceu",
  summaryTitle_one: "{{count}} pedido está atrasado",
  summaryTitle_other: "{{count}} pedidos estão atrasados",
  summaryBody: "Abra o Dibsbook para ver quem ainda deve.",
  promptTitle: "Saiba quando alguém atrasar",
  promptBody:
    "Receba um alerta 5 minutos antes de cada prazo e outro quando vencer, mesmo com o app fechado.",
  promptAccept: "Ativar alertas",
  now: "agora",
  exactTitle: "Alertas na hora certa",
  exactBody:
    "O Android pode atrasar um alerta em até uma hora. Permita “Alarmes e lembretes” para o Dibsbook e receba todos na hora.",
  exactAccept: "Abrir ajustes do celular",
  offBanner: "Alertas desligados: os prazos aparecem no app",
  enableFailed:
    "Não foi possível abrir. Permita as notificações do Dibsbook nos ajustes do celular.",
  turnOn: "Ativar",
  mutedBanner: "Alertas silenciados até o fim da sessão",
  unmute: "Ativar",
  failedBanner: "Não foi possível agendar os alertas. Seus pedidos estão salvos.",
}
