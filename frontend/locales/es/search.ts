import type { Translations } from "@/locales/en"

export const search: Translations["search"] = {
  title: "Buscar",
  label: "Cliente, artículo o código",
  customersLabel: "Buscar clientes",
  introTitle: "Encuentra cualquier pedido",
  introText: "Escribe parte de un nombre, artículo o código. Se busca en todas las sesiones.",
  noResultsTitle: "Sin resultados",
  noResultsText: "Revisa cómo está escrito o prueba con menos letras.",
}
