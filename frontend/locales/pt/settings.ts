import type { Translations } from "@/locales/en"

export const settings: Translations["settings"] = {
  groups: {
    selling: "Vendas",
    message: "Mensagem de WhatsApp",
    alerts: "Alertas",
    account: "App e conta",
  },
  notSet: "Não definido",
  change: "Trocar",
  paymentWindow: "Prazo de pagamento",
  paymentWindowText: "Quanto tempo o cliente tem para pagar. Os prazos em andamento não mudam.",
  currency: "Moeda",
  phoneCountry: "País dos números",
  language: "Idioma",
  deviceLanguage: "Igual ao do celular",
  alertsBlocked: "Bloqueados nos ajustes do celular",
  mute: "Silenciar ao vivo",
  muteHint: "Até o fim desta sessão",
  qr: {
    title: "QR de pagamento",
    addTitle: "Adicione seu QR de pagamento",
    addHint: "Opcional. Vai junto com cada mensagem.",
    emptyText:
      "Salve na galeria o QR do seu banco ou carteira e escolha aqui. Ele vai junto com cada cobrança.",
    checkHint: "Confira se o código aparece inteiro, com um pouco de margem.",
    pick: "Escolher na galeria",
    replace: "Trocar",
    remove: "Remover",
    removed: "QR de pagamento removido",
    pickFailed: "Não foi possível usar essa imagem e nada mudou. Tente outra.",
  },
  template: {
    title: "Modelo da mensagem",
    preview: "Seu cliente vê",
    reset: "Restaurar",
  },
  setup: {
    title: "Onde você vende?",
    promptText: "Escolha seu país e sua moeda",
    text: "Para que preços e telefones saiam certos. Você pode mudar tudo depois.",
    country: "País",
    timeToPay: "Tempo para pagar",
    qrHint: "Vai junto com cada mensagem.",
  },
}
