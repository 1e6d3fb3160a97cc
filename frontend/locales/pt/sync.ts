import type { Translations } from "@/locales/en"

export const sync: Translations["sync"] = {
  title: "Sincronização",
  syncNow: "Sincronizar agora",
  synced: "Tudo sincronizado",
  sending_one: "Enviando {{count}} alteração",
  sending_other: "Enviando {{count}} alterações",
  downloading: "Buscando seus pedidos…",
  downloadProgress_one: "Buscando seus pedidos · {{count}} até agora",
  downloadProgress_other: "Buscando seus pedidos · {{count}} até agora",
  offline: "Offline · você pode continuar vendendo",
  offlineWithChanges_one: "Offline · {{count}} alteração salva no celular",
  offlineWithChanges_other: "Offline · {{count}} alterações salvas no celular",
  failed_one: "{{count}} alteração não sincronizou",
  failed_other: "{{count}} alterações não sincronizaram",
  explanations: {
    synced: "Seus pedidos estão salvos na sua conta. Entre em outro celular para vê-los lá.",
    sending: "Tudo já está salvo neste celular.",
    downloading: "Você pode vender enquanto seu histórico chega.",
    offline:
      "O Dibsbook não consegue se conectar ao servidor. Ele sincroniza sozinho quando a conexão voltar.",
    failed: "Estão salvas neste celular, mas o servidor recusou. Edite ou toque em Tentar de novo.",
  },
  recordTypes: {
    settings: "Ajustes",
    session: "Sessão",
    customer: "Cliente",
    order: "Pedido",
    event: "Histórico do pedido",
    qrImage: "QR de pagamento",
  },
  reasons: {
    required: "Um campo obrigatório está vazio.",
    too_long: "Um texto é longo demais.",
    out_of_range: "O valor está fora do limite permitido.",
    invalid_value: "Um valor não é válido.",
    missing_parent: "A sessão ou o cliente ainda não sincronizou.",
    invalid_image: "Não foi possível ler a imagem. Escolha de novo.",
  },
}
