import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { CodeField } from "@/components/code-field"
import { PasswordField } from "@/components/password-field"
import { EmptyState } from "@/components/prompt"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SIGN_IN_CODE_LENGTH,
  validatePassword,
} from "@/lib/credentials"
import { useAccountStore, useSnackbarStore } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { getAccountErrorText } from "@/screens/sign-in/account-error-text"
import { CodeSentText } from "@/screens/sign-in/code-sent-text"
import { ResendCode } from "@/screens/sign-in/resend-code"
import { useSendCode } from "@/screens/sign-in/use-send-code"

function NewPasswordForm(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { email } = useSeller()
  const setPassword = useAccountStore((state) => state.setPassword)
  const showNotice = useSnackbarStore((state) => state.showNotice)
  const [code, setCode] = useState("")
  const [passwordText, setPasswordText] = useState("")
  const [errors, setErrors] = useState<{ code?: string; password?: string }>({})
  const lengthRange = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH }

  const savePassword = useAsyncAction(async () => {
    const passwordError = validatePassword(passwordText)
    if (code.length < SIGN_IN_CODE_LENGTH) return setErrors({ code: t("validation.code") })
    if (passwordError)
      return setErrors({ password: t(`validation.password.${passwordError}`, lengthRange) })

    const result = await setPassword(code, passwordText)
    if (!result.ok) return setErrors({ code: getAccountErrorText(result.error, t) })
    showNotice({ kind: "success", text: t("account.passwordSaved") })
    navigation.goBack()
  })

  return (
    <StackScreen
      title={t("account.passwordLabel")}
      footer={
        <Button
          label={t("account.savePassword")}
          isLoading={savePassword.isRunning}
          onPress={savePassword.run}
        />
      }
    >
      <ScrollContent isSpacious>
        <CodeSentText email={email} />
        <CodeField code={code} error={errors.code} onChange={setCode} />
        <PasswordField
          label={t("account.newPassword")}
          placeholder={t("account.passwordHint", lengthRange)}
          value={passwordText}
          onChangeText={setPasswordText}
          error={errors.password}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => savePassword.run()}
        />
        <ResendCode email={email} onSent={() => setCode("")} />
      </ScrollContent>
    </StackScreen>
  )
}

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation()
  const { email, settings } = useSeller()
  const [wasCodeSent, setWasCodeSent] = useState(false)
  const sendCode = useSendCode(email, () => setWasCodeSent(true))

  if (wasCodeSent) return <NewPasswordForm />
  return (
    <StackScreen
      title={t("account.passwordLabel")}
      footer={
        <Button
          label={t("account.sendCode")}
          isLoading={sendCode.isRunning}
          onPress={sendCode.run}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon="key-outline"
          title={t(
            settings.hasPassword ? "account.changePasswordTitle" : "account.setPasswordTitle",
          )}
          text={t("account.passwordText")}
        />
      </ScrollContent>
    </StackScreen>
  )
}
