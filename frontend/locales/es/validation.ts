import type { Translations } from "@/locales/en"

export const validation: Translations["validation"] = {
  tooLong: "Usa como máximo {{max}} caracteres.",
  minutes: "Escribe un número entero de {{min}} a {{max}}.",
  code: "Escribe los 6 dígitos del correo.",
  itemCode: "El código admite como máximo {{max}} caracteres.",
  itemDescription: {
    required: "Escribe qué artículo es.",
    too_long: "El artículo admite como máximo {{max}} caracteres.",
  },
  customerName: {
    required: "Escribe el nombre del cliente.",
    too_long: "El nombre admite como máximo {{max}} caracteres.",
  },
  title: {
    required: "Escribe un nombre para la sesión.",
    too_long: "El nombre admite como máximo {{max}} caracteres.",
  },
  price: {
    required: "Escribe un precio.",
    malformed: "Ese precio no está claro. Escribe solo el número, como 15,50.",
    not_positive: "El precio debe ser mayor que 0.",
    too_large: "El precio máximo es {{max}}.",
    too_many_decimals: "Ese precio tiene demasiados decimales para esta moneda.",
  },
  phone: {
    invalid: "Ese número no está completo. Revisa el código de área y los dígitos.",
    region_required: "Empieza con + y el código de país, o elige tu país en Ajustes.",
  },
  email: {
    required: "Escribe tu correo.",
    malformed: "Eso no parece un correo.",
  },
  password: {
    required: "Escribe tu contraseña.",
    too_short: "Usa al menos {{min}} caracteres.",
    too_long: "Usa como máximo {{max}} caracteres.",
  },
  template: {
    required: "Escribe un mensaje o toca Restablecer.",
    too_long: "Usa como máximo {{max}} caracteres.",
    unknown_placeholder:
      "Dibsbook no puede completar {{placeholder}}. Usa uno de los cuatro de abajo.",
  },
}
