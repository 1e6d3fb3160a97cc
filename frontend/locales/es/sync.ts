import type { Translations } from "@/locales/en"

export const sync: Translations["sync"] = {
  title: "Sincronización",
  syncNow: "Sincronizar ahora",
  synced: "Todo sincronizado",
  sending_one: "Enviando {{count}} cambio",
  sending_other: "Enviando {{count}} cambios",
  downloading: "Trayendo tus pedidos…",
  downloadProgress_one: "Trayendo tus pedidos · van {{count}}",
  downloadProgress_other: "Trayendo tus pedidos · van {{count}}",
  offline: "Sin conexión · puedes seguir vendiendo",
  offlineWithChanges_one: "Sin conexión · {{count}} cambio guardado en el teléfono",
  offlineWithChanges_other: "Sin conexión · {{count}} cambios guardados en el teléfono",
  failed_one: "{{count}} cambio no se sincronizó",
  failed_other: "{{count}} cambios no se sincronizaron",
  explanations: {
    synced: "Tus pedidos están guardados en tu cuenta. Entra en otro teléfono para verlos ahí.",
    sending: "Todo ya está guardado en este teléfono.",
    downloading: "Puedes vender mientras llega tu historial.",
    offline:
      "Dibsbook no puede conectarse al servidor. Se sincroniza solo cuando vuelva la conexión.",
    failed:
      "Están a salvo en este teléfono, pero el servidor los rechazó. Edítalos o toca Reintentar.",
  },
  recordTypes: {
    settings: "Ajustes",
    session: "Sesión",
    customer: "Cliente",
    order: "Pedido",
    event: "Historial del pedido",
    qrImage: "QR de pago",
  },
  reasons: {
    required: "Falta un dato obligatorio.",
    too_long: "Un texto es demasiado largo.",
    out_of_range: "El valor está fuera del rango permitido.",
    invalid_value: "Un dato no es válido.",
    missing_parent: "Su sesión o su cliente aún no se sincroniza.",
    invalid_image: "No se pudo leer la imagen. Elígela de nuevo.",
  },
}
