import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Chip, ChipScroller } from "@/components/chip"
import { CustomersIllustration } from "@/components/illustrations"
import { EmptyState } from "@/components/prompt"
import { TabScreen } from "@/components/tab-screen"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { SPACING } from "@/theme/metrics"

import { CustomerList } from "./customer-list"
import { OwingCustomers } from "./owing-customers"
import { PaidCustomers } from "./paid-customers"

const VIEWS = [
  { view: "owing", countKey: "owingCount" },
  { view: "paid", countKey: "paidCount" },
  { view: "everyone", countKey: "customerCount" },
] as const

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { formatAmounts } = useFormatters()
  const totals = useDatabaseQuery(useSeller().queries.getCustomerTotals())
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]["view"]>("owing")

  return (
    <TabScreen
      title={t("common.tabs.Customers")}
      subtitle={
        totals?.owingCount
          ? t("customers.owedTotal", {
              count: totals.owingCount,
              total: formatAmounts(totals.owedTotals),
            })
          : undefined
      }
      headerActions={[
        { icon: "search", label: t("search.title"), onPress: () => navigation.navigate("Search") },
      ]}
    >
      <View style={styles.chips}>
        <ChipScroller>
          {VIEWS.map(({ view, countKey }) => (
            <Chip
              key={view}
              label={t(`customers.views.${view}`)}
              detail={totals?.[countKey].toString()}
              isSelected={view === selectedView}
              onPress={() => setSelectedView(view)}
            />
          ))}
        </ChipScroller>
      </View>
      {selectedView === "owing" && (
        <OwingCustomers unmessagedCount={totals?.unmessagedCount ?? 0} />
      )}
      {selectedView === "paid" && <PaidCustomers />}
      {selectedView === "everyone" && (
        <CustomerList
          query=""
          onSelect={(customerId) => navigation.navigate("Customer", { customerId })}
          emptyState={
            <EmptyState
              illustration={<CustomersIllustration />}
              title={t("customers.emptyTitle")}
              text={t("customers.emptyText")}
            />
          }
        />
      )}
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
})
