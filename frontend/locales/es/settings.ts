import type { Translations } from "@/locales/en"

export const settings: Translations["settings"] = {
  groups: {
    selling: "Ventas",
    message: "Mensaje de WhatsApp",
    alerts: "Alertas",
    account: "App y cuenta",
  },
  notSet: "Sin definir",
  change: "Cambiar",
  paymentWindow: "Plazo de pago",
  paymentWindowText: "El tiempo que tiene un cliente para pagar. Los plazos en curso no cambian.",
  currency: "Moneda",
  phoneCountry: "País de los números",
  language: "Idioma",
  deviceLanguage: "Igual que el teléfono",
  alertsBlocked: "Bloqueadas en los ajustes del teléfono",
  mute: "Silenciar en vivo",
  muteHint: "Hasta terminar esta sesión",
  qr: {
    title: "QR de pago",
    addTitle: "Agrega tu QR de pago",
    addHint: "Opcional. Se envía con cada mensaje.",
    emptyText:
      "Guarda en tu galería el QR de tu banco o billetera y elígelo aquí. Se envía con cada cobro.",
    checkHint: "Revisa que se vea el código completo, con un poco de margen.",
    pick: "Elegir de la galería",
    replace: "Cambiar",
    remove: "Quitar",
    removed: "Se quitó el QR de pago",
    pickFailed: "No se pudo usar esa imagen y no cambió nada. Prueba con otra.",
  },
  template: {
    title: "Plantilla del mensaje",
    preview: "Tu cliente verá",
    reset: "Restablecer",
  },
  setup: {
    title: "¿Dónde vendes?",
    promptText: "Elige tu país y tu moneda",
    text: "Para que los precios y los números salgan bien. Puedes cambiarlo todo después.",
    country: "País",
    timeToPay: "Tiempo para pagar",
    qrHint: "Se envía con cada mensaje.",
  },
}
