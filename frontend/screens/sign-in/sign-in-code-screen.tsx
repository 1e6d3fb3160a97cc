import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { CodeField } from "@/components/code-field"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import { SIGN_IN_CODE_LENGTH } from "@/lib/credentials"
import type { ScreenProps } from "@/navigation/routes"
import { useAccountStore } from "@/providers/app-stores-provider"
import { useAsyncAction } from "@/providers/use-async-action"

import { getAccountErrorText } from "./account-error-text"
import { CodeSentText } from "./code-sent-text"
import { ResendCode } from "./resend-code"

export function SignInCodeScreen({ route }: ScreenProps<"SignInCode">): ReactElement {
  const { email } = route.params
  const { t } = useTranslation()
  const signInWithCode = useAccountStore((state) => state.signInWithCode)
  const [code, setCode] = useState("")
  const [error, setError] = useState<string>()

  const submitCode = useAsyncAction(async (enteredCode: string) => {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setError(t("validation.code"))
    const result = await signInWithCode(email, enteredCode)
    if (!result.ok) setError(getAccountErrorText(result.error, t))
  }, t("account.errors.server_error"))

  function handleChange(newCode: string): void {
    setCode(newCode)
    setError(undefined)
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode.run(newCode)
  }

  return (
    <StackScreen>
      <ScrollContent isSpacious>
        <AppText role="heading" variant="display">
          {t("account.codeTitle")}
        </AppText>
        <CodeSentText email={email} />
        <CodeField code={code} error={error} onChange={handleChange} />
        <Button
          label={t("account.signIn")}
          isLoading={submitCode.isRunning}
          onPress={() => submitCode.run(code)}
        />
        <ResendCode email={email} onSent={() => handleChange("")} />
      </ScrollContent>
    </StackScreen>
  )
}
