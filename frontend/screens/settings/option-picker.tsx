import { FlashList } from "@shopify/flash-list"
import { useMemo, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { NoResults } from "@/components/no-results"
import { OptionRow } from "@/components/option-row"
import { SearchField } from "@/components/search-field"
import { StackScreen } from "@/components/stack-screen"
import {
  getCurrencyLabel,
  listCountries,
  listCurrencies,
  suggestCurrency,
  suggestRegion,
} from "@/lib/regions"
import { getSearchKey } from "@/lib/text"
import { useLanguageStore, useServices } from "@/providers/app-stores-provider"
import { SPACING } from "@/theme/metrics"

type Option = { code: string; label: string; detail: string }

type PickerProps = {
  title: string
  selectedCode: string | null
  onSelect(code: string): void
}

type OptionPickerProps = PickerProps & { options: Option[]; suggestedCode: string | null }

function OptionPicker({
  title,
  options,
  selectedCode,
  suggestedCode,
  onSelect,
}: OptionPickerProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [query, setQuery] = useState("")
  const [pinnedCodes] = useState([selectedCode, suggestedCode])

  const searchableOptions = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        searchKey: getSearchKey(`${option.label} ${option.detail}`),
      })),
    [options],
  )
  const queryKey = getSearchKey(query)
  const matches = searchableOptions.filter((option) => option.searchKey.includes(queryKey))
  const isPinned = (option: Option) => pinnedCodes.includes(option.code)

  return (
    <StackScreen title={title}>
      <SearchField label={t("search.title")} value={query} onChangeText={setQuery} />
      <FlashList
        data={[...matches.filter(isPinned), ...matches.filter((option) => !isPinned(option))]}
        keyExtractor={(option) => option.code}
        renderItem={({ item: { code, label, detail } }) => (
          <OptionRow
            label={label}
            detail={detail}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={NoResults}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SPACING.xs, paddingBottom: insets.bottom }}
      />
    </StackScreen>
  )
}

export function CountryPicker(props: PickerProps): ReactElement {
  const { device } = useServices()
  const language = useLanguageStore((state) => state.language)
  const options = useMemo(
    () =>
      listCountries(language).map(({ code, flag, name, callingCode }) => ({
        code,
        label: `${flag}  ${name}`,
        detail: callingCode,
      })),
    [language],
  )
  return (
    <OptionPicker {...props} options={options} suggestedCode={suggestRegion(device.getLocale())} />
  )
}

export function CurrencyPicker(props: PickerProps): ReactElement {
  const { device } = useServices()
  const language = useLanguageStore((state) => state.language)
  const options = useMemo(
    () =>
      listCurrencies(language).map(({ code, name, symbol }) => ({
        code,
        label: name,
        detail: getCurrencyLabel(code, symbol),
      })),
    [language],
  )
  return (
    <OptionPicker
      {...props}
      options={options}
      suggestedCode={suggestCurrency(device.getLocale())}
    />
  )
}
