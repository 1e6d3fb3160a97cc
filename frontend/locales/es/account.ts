import type { Translations } from "@/locales/en"

export const account: Translations["account"] = {
  headline: "Cada «mío»,\npagado a tiempo.",
  tagline: "El cuaderno de pedidos para vender en vivo.",
  emailLabel: "Correo",
  emailPlaceholder: "tu@example.com",
  passwordLabel: "Contraseña",
  showPassword: "Mostrar",
  hidePassword: "Ocultar",
  sendCode: "Envíame un código",
  signIn: "Entrar",
  usePassword: "Usar una contraseña",
  useCode: "¿La olvidaste? Usa un código",
  connectTitle: "Conéctate para entrar",
  connectText: "Después, Dibsbook funciona sin conexión.",
  codeTitle: "Revisa tu correo",
  codeLabel: "Código de 6 dígitos",
  codeSentTo: "Enviamos un código de 6 dígitos a",
  codeLifetime: "Vale por 10 minutos.",
  resend: "Enviar otro código",
  resendIn: "Enviar otro código en {{time}}",
  errors: {
    wrongCode: "Ese código no es correcto. Revísalo e inténtalo de nuevo.",
    wrongPassword: "El correo y la contraseña no coinciden.",
    offline: "Sin conexión. Conéctate e inténtalo de nuevo.",
    invalid_email: "No podemos enviar correo a esa dirección. Revísala.",
    mail_unavailable: "No pudimos enviar el correo. Inténtalo en un momento.",
    server_error: "Algo falló de nuestro lado. Inténtalo en un momento.",
    rate_limited: "Demasiados intentos. Inténtalo en {{duration}}.",
  },
  notices: {
    session_expired:
      "Vuelve a entrar para seguir sincronizando. Tus pedidos están a salvo en este teléfono.",
    unsynced_changes_kept:
      "Los cambios sin sincronizar siguen en este teléfono. Entra con la misma cuenta para enviarlos.",
    account_deleted: "Tu cuenta y sus datos se eliminaron.",
    deletion_queued:
      "Tus datos se borraron de este teléfono. Tu cuenta se eliminará en cuanto la app tenga conexión.",
    deletion_failed: "Tu cuenta no se eliminó. Entra y elimínala de nuevo.",
  },
  setPasswordTitle: "Crea una contraseña",
  changePasswordTitle: "Cambia tu contraseña",
  passwordText:
    "Te enviaremos un código por correo para confirmar que eres tú. Al guardar la contraseña, tendrás que volver a entrar en tus otros teléfonos.",
  newPassword: "Nueva contraseña",
  passwordHint: "Al menos {{min}} caracteres",
  savePassword: "Guardar contraseña",
  passwordSaved: "Contraseña guardada",
  signOut: "Salir de la cuenta",
  signOutTitle: "¿Salir en este teléfono?",
  signOutText:
    "Tus pedidos quedan en tu cuenta. Se borra la copia de este teléfono y se detienen sus alertas.",
  signOutUnsynced_one:
    "{{count}} cambio no se ha sincronizado. Queda en este teléfono hasta que vuelvas a entrar. Las alertas se detienen.",
  signOutUnsynced_other:
    "{{count}} cambios no se han sincronizado. Quedan en este teléfono hasta que vuelvas a entrar. Las alertas se detienen.",
  staySignedIn: "Quedarme",
  deleteAccount: "Eliminar mi cuenta y mis datos",
  deleteTitle: "¿Eliminar tu cuenta y tus datos?",
  deleteText:
    "Esto borra {{sessions}}, {{orders}} y {{customers}} de este teléfono y de nuestro servidor. No se puede deshacer.",
  deleteLabel: "Escribe {{word}} para confirmar",
  deleteConfirm: "Eliminar todo",
  keepAccount: "Conservar mi cuenta",
}
