import type { Translations } from "@/locales/en"

export const validation: Translations["validation"] = {
  tooLong: "Use no máximo {{max}} caracteres.",
  minutes: "Digite um número inteiro de {{min}} a {{max}}.",
  code: "Digite os 6 dígitos do e-mail.",
  itemCode: "O código pode ter no máximo {{max}} caracteres.",
  itemDescription: {
    required: "Diga qual é o item.",
    too_long: "O item pode ter no máximo {{max}} caracteres.",
  },
  customerName: {
    required: "Digite o nome do cliente.",
    too_long: "O nome pode ter no máximo {{max}} caracteres.",
  },
  title: {
    required: "Digite um nome para a sessão.",
    too_long: "O nome pode ter no máximo {{max}} caracteres.",
  },
  price: {
    required: "Digite um preço.",
    malformed: "Esse preço não está claro. Digite só o número, como 15,50.",
    not_positive: "O preço deve ser maior que 0.",
    too_large: "O preço máximo é {{max}}.",
    too_many_decimals: "Esse preço tem casas decimais demais para esta moeda.",
  },
  phone: {
    invalid: "Esse número não está completo. Confira o DDD e os dígitos.",
    region_required: "Comece com + e o código do país, ou escolha seu país em Ajustes.",
  },
  email: {
    required: "Digite seu e-mail.",
    malformed: "Isso não parece um e-mail.",
  },
  password: {
    required: "Digite sua senha.",
    too_short: "Use pelo menos {{min}} caracteres.",
    too_long: "Use no máximo {{max}} caracteres.",
  },
  template: {
    required: "Escreva uma mensagem ou toque em Restaurar.",
    too_long: "Use no máximo {{max}} caracteres.",
    unknown_placeholder: "O Dibsbook não preenche {{placeholder}}. Use um dos quatro abaixo.",
  },
}
