import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, type TextInput } from "react-native"

import { AppText } from "@/components/app-text"
import { FieldError } from "@/components/field-error"
import { Column, Row } from "@/components/layout"
import { TextField, type TextFieldProps } from "@/components/text-field"
import { getCurrencySymbol } from "@/lib/money-format"
import { formatPhone } from "@/lib/phone"
import { getNameKey } from "@/lib/text"
import type { OrderDraft } from "@/lib/validation"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"

import { CustomerChips } from "./customer-chips"
import type { OrderForm } from "./use-order-form"

const SUGGESTION_COUNT = 12

type OrderFieldsProps = {
  form: OrderForm
  itemRef: RefObject<TextInput | null>
  focusesItem?: boolean
  /** Shown between the item's fields and the customer's. */
  itemAccessory: ReactNode
  onSubmit(): void
}

export function OrderFields({
  form,
  itemRef,
  focusesItem,
  itemAccessory,
  onSubmit,
}: OrderFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { region } = useFormatters()
  const priceRef = useRef<TextInput>(null)
  const customerRef = useRef<TextInput>(null)
  const { customerName } = form.draft
  // The suggestions stay as they were after a tap on one, so that a wrong tap is one tap to correct.
  const [lastPick, setLastPick] = useState<{ name: string; query: string } | null>(null)
  const query = customerName === lastPick?.name ? lastPick.query : customerName
  const customers = useDatabaseQuery(useSeller().queries.searchCustomers(query, SUGGESTION_COUNT))
  const savedPhone = customers?.find(
    ({ name }) => getNameKey(name) === getNameKey(customerName),
  )?.phone

  function pickCustomer(name: string): void {
    setLastPick({ name, query })
    form.changeDraft({ customerName: name })
  }

  function handleNameChange(text: string): void {
    setLastPick(null)
    form.changeDraft({ customerName: text })
  }

  function getFieldProps(field: keyof OrderDraft): TextFieldProps {
    return {
      label: t(`quickAdd.fields.${field}`),
      value: form.draft[field],
      onChangeText: (text) => form.changeDraft({ [field]: text }),
      isInvalid: form.errors[field] !== undefined,
      returnKeyType: "next",
      submitBehavior: "submit",
      autoComplete: "off",
      style: styles[field],
    }
  }

  return (
    <>
      <Column gap="xs">
        <Row>
          <TextField
            {...getFieldProps("itemCode")}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={() => itemRef.current?.focus()}
          />
          <TextField
            {...getFieldProps("itemDescription")}
            ref={itemRef}
            autoFocus={focusesItem}
            onSubmitEditing={() => priceRef.current?.focus()}
          />
          <TextField
            {...getFieldProps("price")}
            ref={priceRef}
            inputMode="decimal"
            leading={
              <AppText color="textMuted" maxFontSizeMultiplier={1} style={styles.symbol}>
                {getCurrencySymbol(form.currency, region)}
              </AppText>
            }
            onSubmitEditing={() => customerRef.current?.focus()}
          />
        </Row>
        <FieldError message={form.errors.itemCode} />
        <FieldError message={form.errors.itemDescription} />
        <FieldError message={form.errors.price} />
      </Column>
      {itemAccessory}
      <Column gap="xs">
        <Row>
          <TextField
            {...getFieldProps("customerName")}
            ref={customerRef}
            onChangeText={handleNameChange}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={onSubmit}
          />
          <TextField
            {...getFieldProps("phone")}
            placeholder={savedPhone ? formatPhone(savedPhone) : undefined}
            inputMode="tel"
            returnKeyType="done"
            onSubmitEditing={onSubmit}
          />
        </Row>
        <FieldError message={form.errors.customerName} />
        <FieldError message={form.errors.phone} />
      </Column>
      {customers && !form.duplicate && (
        <CustomerChips
          customerName={customerName}
          isSearching={query !== ""}
          onPick={pickCustomer}
          customers={customers}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  itemCode: { flex: 7 },
  itemDescription: { flex: 16 },
  price: { flex: 11 },
  symbol: { flexShrink: 0 },
  customerName: { flex: 6 },
  phone: { flex: 5 },
})
