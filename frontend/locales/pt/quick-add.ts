import type { Translations } from "@/locales/en"

export const quickAdd: Translations["quickAdd"] = {
  title: "Nova reserva",
  fields: {
    itemCode: "Código",
    itemDescription: "Item",
    price: "Preço",
    customerName: "Cliente",
    phone: "Celular (opcional)",
  },
  nextCode: "Próximo: {{code}}",
  priceReadback: "Será salvo como",
  noCustomersYet: "Seus clientes recentes aparecem aqui.",
  newCustomer: "Cliente novo",
  saveAndClose: "Salvar e fechar",
  saveAnyway: "Salvar assim mesmo",
  addToWaitlist: "Colocar na fila",
  clearForm: "Limpar",
  alreadyReserved: "Já reservado por {{name}}",
  ownClaim: {
    holder: "É a mesma pessoa: ela já tem {{item}}.",
    waitlisted: "Esta pessoa já está na fila de {{item}}.",
  },
  alsoWantsIt: "Mais alguém",
  heldBy: "{{name}} tem {{item}}",
  whoElse: "Quem mais quer {{item}}?",
  saved: "{{item}} salvo para {{name}}",
  waitlisted: "{{name}} está na fila de {{item}}",
  sessionEndedTitle: "Esta sessão terminou",
  sessionEndedText:
    "Ela foi encerrada em outro celular. Comece outra e o que você digitou estará lá.",
}
