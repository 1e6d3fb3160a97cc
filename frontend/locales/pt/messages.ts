import type { Translations } from "@/locales/en"

export const messages: Translations["messages"] = {
  title: "Mensagem para {{name}}",
  send: "Enviar",
  remind: "Lembrar",
  sendWhatsApp: "Enviar WhatsApp",
  sendReceipt: "Enviar recibo",
  textLabel: "Texto da mensagem",
  tapToEdit: "Toque para editar",
  editOutdated:
    "O pedido mudou depois que você editou este texto. Corrija ou restaure antes de enviar.",
  resetText: "Restaurar texto",
  copy: "Copiar",
  itemsTitle: "Itens desta mensagem",
  qrTitle: "Seu QR de pagamento",
  qrHint: "O texto também é copiado. Escolha o WhatsApp e cole como legenda.",
  deadlinePassed: "O prazo já venceu.",
  extendFirst: "Prorrogar antes",
  shareQr: "Compartilhar QR e texto",
  openChatTextOnly: "Abrir conversa só com o texto",
  nowSendQr: "Agora envie o QR",
  openChat: "Abrir conversa no WhatsApp",
  pickChat: "Escolher conversa no WhatsApp",
  shareText: "Compartilhar com outro app",
  copied: "Texto copiado",
  copiedForCaption: "Texto copiado. Cole como legenda.",
  whatsAppNotFound: "Copiado: WhatsApp não encontrado",
  sendFailed: "Não foi possível compartilhar. Tente de novo ou toque em Copiar.",
  markedSent: "Marcada como enviada",
  sendAgain: "Reenviar",
  nextCustomer: "Próxima: {{name}}",
  emptyTitle: "Nada para enviar",
  emptyText: "Estes pedidos não aguardam mais pagamento.",
  templates: {
    request:
      "Oi, {customer}! Aqui está seu pedido:\n\n{items}\n\nTotal: {total}\nPrazo para pagar: {deadline}. Agradeço!",
    reminder:
      "Oi, {customer}! Ainda estou guardando isto para você:\n\n{items}\n\nTotal: {total}\nO prazo para pagar já venceu. Consegue pagar agora? Se já pagou, me envie o comprovante.",
    turn: "Boa notícia, {customer}: chegou a sua vez! Agora estou guardando isto para você:\n\n{items}\n\nTotal: {total}\nPrazo para pagar: {deadline}. Agradeço!",
    receipt: "Valeu, {customer}! Recebi seu pagamento de:\n\n{items}\n\nTotal pago: {total}",
  },
}
