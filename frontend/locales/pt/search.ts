import type { Translations } from "@/locales/en"

export const search: Translations["search"] = {
  title: "Buscar",
  label: "Cliente, item ou código",
  customersLabel: "Buscar clientes",
  introTitle: "Encontre qualquer pedido",
  introText: "Digite parte de um nome, item ou código. A busca cobre todas as sessões.",
  noResultsTitle: "Nada encontrado",
  noResultsText: "Confira a grafia ou tente com menos letras.",
}
