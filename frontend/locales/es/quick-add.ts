import type { Translations } from "@/locales/en"

export const quickAdd: Translations["quickAdd"] = {
  title: "Nueva reserva",
  fields: {
    itemCode: "Código",
    itemDescription: "Artículo",
    price: "Precio",
    customerName: "Cliente",
    phone: "Celular (opcional)",
  },
  nextCode: "Sigue: {{code}}",
  priceReadback: "Se guarda como",
  noCustomersYet: "Aquí verás a tus clientes recientes.",
  newCustomer: "Cliente nuevo",
  saveAndClose: "Guardar y cerrar",
  saveAnyway: "Guardar igual",
  addToWaitlist: "Poner en espera",
  clearForm: "Limpiar",
  alreadyReserved: "Ya lo reservó {{name}}",
  ownClaim: {
    holder: "Es la misma persona: ya tiene {{item}}.",
    waitlisted: "Esta persona ya está en espera para {{item}}.",
  },
  alsoWantsIt: "Alguien más",
  heldBy: "{{name}} tiene {{item}}",
  whoElse: "¿Quién más quiere {{item}}?",
  saved: "{{item}} guardado para {{name}}",
  waitlisted: "{{name}} espera {{item}}",
  sessionEndedTitle: "Esta sesión terminó",
  sessionEndedText:
    "Se terminó en otro teléfono. Inicia una nueva y lo que escribiste seguirá ahí.",
}
