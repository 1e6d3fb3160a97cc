import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Banner } from "@/components/banner"
import { Button } from "@/components/button"
import { Column } from "@/components/layout"
import { PasswordField } from "@/components/password-field"
import { ScrollContent } from "@/components/stack-screen"
import { TextField } from "@/components/text-field"
import { useSnackbarInset } from "@/components/use-snackbar-inset"
import { parseEmail } from "@/lib/credentials"
import { useAccountStore } from "@/providers/app-stores-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import type { SignOutNotice } from "@/store/account/account-transitions"

import { getAccountErrorText } from "./account-error-text"
import { SignInHero } from "./sign-in-hero"
import { useIsConnected } from "./use-is-connected"

type FieldErrors = { email?: string; password?: string }

/** Below this window height, the example would push the form out of view. */
const MIN_HEIGHT_FOR_EXAMPLE = 740

function SignOutBanner({ notice }: { notice: SignOutNotice }): ReactElement {
  const { t } = useTranslation()
  const isDone = notice === "account_deleted"
  return (
    <Banner
      tone={isDone ? "green" : "yellow"}
      icon={isDone ? "checkmark-circle" : "information-circle"}
      text={t(`account.notices.${notice}`)}
    />
  )
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const insets = useSafeAreaInsets()
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_EXAMPLE
  const isConnected = useIsConnected()
  const { status, requestCode, signInWithPassword } = useAccountStore((state) => state)
  const signOut = status.phase === "signedOut" ? status : null

  const [emailText, setEmailText] = useState(signOut?.email ?? "")
  const [password, setPassword] = useState("")
  const [usesPassword, setUsesPassword] = useState(false)
  const [errors, setErrors] = useState<FieldErrors>({})
  const [wasUnreachable, setWasUnreachable] = useState(false)
  const isOffline = wasUnreachable || !isConnected
  useSnackbarInset(insets.bottom)

  const submitForm = useAsyncAction(async () => {
    const email = parseEmail(emailText)
    if (!email.ok) return setErrors({ email: t(`validation.email.${email.error}`) })
    if (usesPassword && password === "")
      return setErrors({ password: t("validation.password.required") })

    setErrors({})
    const result = await (usesPassword
      ? signInWithPassword(email.value, password)
      : requestCode(email.value))
    setWasUnreachable(!result.ok && result.error.code === "offline")
    if (result.ok) {
      if (!usesPassword) navigation.navigate("SignInCode", { email: email.value })
    } else if (result.error.code !== "offline") {
      const text = getAccountErrorText(result.error, t, t("account.errors.wrongPassword"))
      setErrors(usesPassword ? { password: text } : { email: text })
    }
  }, t("account.errors.server_error"))

  function toggleMethod(): void {
    setUsesPassword(!usesPassword)
    setErrors({})
  }

  return (
    <Column isFlexible style={{ paddingTop: insets.top }}>
      <ScrollContent isSpacious>
        <SignInHero showsExample={isTall && !usesPassword && !isOffline && !signOut?.notice} />
        {signOut?.notice && <SignOutBanner notice={signOut.notice} />}
        {isOffline && (
          <Banner
            tone="grey"
            icon="cloud-offline-outline"
            title={t("account.connectTitle")}
            text={t("account.connectText")}
          />
        )}
        <TextField
          label={t("account.emailLabel")}
          placeholder={t("account.emailPlaceholder")}
          value={emailText}
          onChangeText={setEmailText}
          error={errors.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitForm.run()}
        />
        {usesPassword && (
          <PasswordField
            label={t("account.passwordLabel")}
            value={password}
            onChangeText={setPassword}
            error={errors.password}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => submitForm.run()}
          />
        )}
        <Column gap="xs">
          <Button
            label={t(usesPassword ? "account.signIn" : "account.sendCode")}
            isLoading={submitForm.isRunning}
            onPress={submitForm.run}
          />
          <Button
            variant="plain"
            label={t(usesPassword ? "account.useCode" : "account.usePassword")}
            onPress={toggleMethod}
          />
        </Column>
      </ScrollContent>
    </Column>
  )
}
