import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Sheet } from "@/components/sheet"
import { SheetTitle } from "@/components/sheet-title"
import { TextField } from "@/components/text-field"
import { useDiscardPrompt } from "@/components/use-discard-prompt"
import type { CustomerProfile } from "@/db/queries/customer-profile"
import { MAX_LENGTHS } from "@/lib/limits"
import { formatPhone, parsePhone } from "@/lib/phone"
import { parseRequiredText, pickChangedFields } from "@/lib/validation"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"

function EditCustomerForm({ profile }: { profile: CustomerProfile }): ReactElement {
  const { t } = useTranslation()
  const { actions, settings } = useSeller()
  const [customer] = useState(profile)
  const savedPhoneText = customer.phone ? formatPhone(customer.phone) : ""
  const [nameText, setNameText] = useState(customer.name)
  const [phoneText, setPhoneText] = useState(savedPhoneText)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const { discardPrompt, leaveForm } = useDiscardPrompt(
    nameText !== customer.name || phoneText !== savedPhoneText,
  )

  const name = parseRequiredText(nameText, MAX_LENGTHS.customerName)
  const phone = parsePhone(phoneText, settings.phoneRegion)

  const saveCustomer = useAsyncAction(async () => {
    if (!name.ok || !phone.ok) return setWasSubmitted(true)
    await actions.editCustomer(
      customer.id,
      pickChangedFields(customer, { name: name.value, phone: phone.value }),
    )
    leaveForm()
  })

  return (
    <>
      <Sheet footer={<Button label={t("common.save")} onPress={saveCustomer.run} />}>
        <SheetTitle title={t("customers.edit")} />
        <TextField
          label={t("common.name")}
          value={nameText}
          onChangeText={setNameText}
          error={
            wasSubmitted && !name.ok
              ? t(`validation.customerName.${name.error}`, { max: MAX_LENGTHS.customerName })
              : undefined
          }
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          label={t("quickAdd.fields.phone")}
          value={phoneText}
          onChangeText={setPhoneText}
          error={wasSubmitted && !phone.ok ? t(`validation.phone.${phone.error}`) : undefined}
          inputMode="tel"
          returnKeyType="done"
          onSubmitEditing={() => saveCustomer.run()}
        />
      </Sheet>
      {discardPrompt}
    </>
  )
}

export function EditCustomerSheet({ route }: ScreenProps<"EditCustomer">): ReactElement | null {
  const profile = useDatabaseQuery(useSeller().queries.getCustomerProfile(route.params.customerId))
  return profile ? <EditCustomerForm profile={profile} /> : null
}
