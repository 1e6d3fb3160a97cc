import type { Translations } from "@/locales/en"

export const alerts: Translations["alerts"] = {
  channelName: "Alertas de pago",
  warningTitle: "A {{name}} le quedan {{minutes}} min",
  lateTitle: "Venció el plazo de {{name}}",
  summaryTitle_one: "{{count}} pedido está atrasado",
  summaryTitle_other: "{{count}} pedidos están atrasados",
  summaryBody: "Abre Dibsbook para ver quién debe.",
  promptTitle: "Entérate si alguien se atrasa",
  promptBody:
    "Recibe una alerta 5 minutos antes de cada plazo y otra al vencer, incluso con la app cerrada.",
  promptAccept: "Activar alertas",
  now: "ahora",
  exactTitle: "Alertas puntuales",
  exactBody:
    "Android puede retrasar una alerta hasta una hora. Permite «Alarmas y recordatorios» para Dibsbook y llegarán a tiempo.",
  exactAccept: "Abrir ajustes del teléfono",
  offBanner: "Alertas apagadas: los plazos se ven en la app",
  enableFailed:
    "No se pudo abrir. Permite las notificaciones de Dibsbook en los ajustes del teléfono.",
  turnOn: "Activar",
  mutedBanner: "Alertas en silencio hasta terminar la sesión",
  unmute: "Activar",
  failedBanner: "No se pudieron programar las alertas. Tus pedidos están guardados.",
}
