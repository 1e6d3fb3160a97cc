import type { Translations } from "@/locales/en"

export const account: Translations["account"] = {
  headline: "Cada “é meu”,\npago em dia.",
  tagline: "O caderno de pedidos de quem vende em live.",
  emailLabel: "E-mail",
  emailPlaceholder: "voce@example.com",
  passwordLabel: "Senha",
  showPassword: "Mostrar",
  hidePassword: "Ocultar",
  sendCode: "Enviar um código",
  signIn: "Entrar",
  usePassword: "Usar uma senha",
  useCode: "Esqueceu? Use um código",
  connectTitle: "Conecte-se para entrar",
  connectText: "Depois disso, o Dibsbook funciona offline.",
  codeTitle: "Confira seu e-mail",
  codeLabel: "Código de 6 dígitos",
  codeSentTo: "Enviamos um código de 6 dígitos para",
  codeLifetime: "Ele vale por 10 minutos.",
  resend: "Enviar outro código",
  resendIn: "Enviar outro código em {{time}}",
  errors: {
    wrongCode: "Esse código não está certo. Confira e tente de novo.",
    wrongPassword: "O e-mail e a senha não conferem.",
    offline: "Sem conexão. Conecte-se e tente de novo.",
    invalid_email: "Não conseguimos enviar e-mail para esse endereço. Confira.",
    mail_unavailable: "Não conseguimos enviar o e-mail. Tente daqui a pouco.",
    server_error: "Algo falhou do nosso lado. Tente daqui a pouco.",
    rate_limited: "Muitas tentativas. Tente de novo em {{duration}}.",
  },
  notices: {
    session_expired:
      "Entre de novo para continuar sincronizando. Seus pedidos estão salvos neste celular.",
    unsynced_changes_kept:
      "As alterações não sincronizadas continuam neste celular. Entre na mesma conta para enviá-las.",
    account_deleted: "Sua conta e seus dados foram excluídos.",
    deletion_queued:
      "Seus dados foram apagados deste celular. Sua conta será excluída assim que o app estiver online.",
    deletion_failed: "Sua conta não foi excluída. Entre e exclua de novo.",
  },
  setPasswordTitle: "Crie uma senha",
  changePasswordTitle: "Troque sua senha",
  passwordText:
    "Vamos enviar um código por e-mail para confirmar que é você. Ao salvar a senha, seus outros celulares são desconectados.",
  newPassword: "Nova senha",
  passwordHint: "Pelo menos {{min}} caracteres",
  savePassword: "Salvar senha",
  passwordSaved: "Senha salva",
  signOut: "Sair da conta",
  signOutTitle: "Sair neste celular?",
  signOutText:
    "Seus pedidos ficam na sua conta. A cópia deste celular é apagada e os alertas param.",
  signOutUnsynced_one:
    "{{count}} alteração não foi sincronizada. Ela fica neste celular até você entrar de novo. Os alertas param.",
  signOutUnsynced_other:
    "{{count}} alterações não foram sincronizadas. Elas ficam neste celular até você entrar de novo. Os alertas param.",
  staySignedIn: "Continuar na conta",
  deleteAccount: "Excluir minha conta e meus dados",
  deleteTitle: "Excluir sua conta e seus dados?",
  deleteText:
    "Isso apaga {{sessions}}, {{orders}} e {{customers}} deste celular e do nosso servidor. Não dá para desfazer.",
  deleteLabel: "Digite {{word}} para confirmar",
  deleteConfirm: "Excluir tudo",
  keepAccount: "Manter minha conta",
}
