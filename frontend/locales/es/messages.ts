import type { Translations } from "@/locales/en"

export const messages: Translations["messages"] = {
  title: "Mensaje para {{name}}",
  send: "Enviar",
  remind: "Recordar",
  sendWhatsApp: "Enviar WhatsApp",
  sendReceipt: "Enviar recibo",
  textLabel: "Texto del mensaje",
  tapToEdit: "Toca para editar",
  editOutdated:
    "El pedido cambió después de que editaste este texto. Corrígelo o restablécelo antes de enviar.",
  resetText: "Restablecer texto",
  copy: "Copiar",
  itemsTitle: "Artículos de este mensaje",
  qrTitle: "Tu QR de pago",
  qrHint: "El texto también se copia. Elige WhatsApp y pégalo como comentario.",
  deadlinePassed: "El plazo ya venció.",
  extendFirst: "Extender antes",
  shareQr: "Compartir QR y texto",
  openChatTextOnly: "Abrir chat solo con el texto",
  nowSendQr: "Ahora envía el QR",
  openChat: "Abrir chat de WhatsApp",
  pickChat: "Elegir un chat en WhatsApp",
  shareText: "Compartir con otra app",
  copied: "Texto copiado",
  copiedForCaption: "Texto copiado. Pégalo como comentario.",
  whatsAppNotFound: "Copiado: no se encontró WhatsApp",
  sendFailed: "No se pudo compartir el mensaje. Inténtalo de nuevo o toca Copiar.",
  markedSent: "Marcado como enviado",
  sendAgain: "Reenviar",
  nextCustomer: "Sigue: {{name}}",
  emptyTitle: "Nada que enviar",
  emptyText: "Estos pedidos ya no esperan un pago.",
  templates: {
    request:
      "¡Hola, {customer}! Este es tu pedido:\n\n{items}\n\nTotal: {total}\nPlazo para pagar: {deadline}. ¡Gracias!",
    reminder:
      "¡Hola, {customer}! Aún te estoy guardando esto:\n\n{items}\n\nTotal: {total}\nEl plazo para pagar ya venció. ¿Puedes pagar ahora? Si ya pagaste, envíame el comprobante.",
    turn: "¡Buenas noticias, {customer}: te toca! Ahora te guardo esto:\n\n{items}\n\nTotal: {total}\nPlazo para pagar: {deadline}. ¡Gracias!",
    receipt: "¡Gracias, {customer}! Recibí tu pago por:\n\n{items}\n\nTotal pagado: {total}",
  },
}
