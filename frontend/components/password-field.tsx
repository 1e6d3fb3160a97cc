import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { TextButton } from "./text-button"
import { TextField, type TextFieldProps } from "./text-field"

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation()
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <TextButton
          label={t(isRevealed ? "account.hidePassword" : "account.showPassword")}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  )
}
