import { FlashList } from "@shopify/flash-list"
import { createContext, use, useState, type ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import Animated, { useReducedMotion } from "react-native-reanimated"

import type { PagedRows } from "@/providers/use-database-query"
import { SPACING } from "@/theme/metrics"

import { Skeleton } from "./skeleton"
import { TapGuard, useIsLayoutChanging } from "./tap-guard"
import { RowKeyContext } from "./tappable"

export type PagedListProps<Row> = {
  page: PagedRows<Row>
  header?: ReactElement
  emptyState: ReactElement | null
  getRowKey(row: Row): string
  renderRow(row: Row, index: number): ReactElement
  /** Changes when rows move without changing their order, as when one of them grows. */
  layoutVersion?: number
}

const MOVE_DURATION_MS = 250

const IsResortingContext = createContext(false)

/** Animates only while the list re-sorts, because scrolling also moves the cells that it reuses. */
function MovingCell({ style, ...props }: ViewProps): ReactElement {
  const prefersReducedMotion = useReducedMotion()
  const transitionDuration = use(IsResortingContext) && !prefersReducedMotion ? MOVE_DURATION_MS : 0
  return (
    <Animated.View {...props} style={[style, { transitionProperty: "top", transitionDuration }]} />
  )
}

export function PagedList<Row>({
  page,
  header,
  emptyState,
  getRowKey,
  renderRow,
  layoutVersion = 0,
}: PagedListProps<Row>): ReactElement {
  // A banner that appears in the header moves every row.
  const [headerHeight, setHeaderHeight] = useState(0)
  const rowKeys = page.rows?.map(getRowKey) ?? []
  const isResorting = useIsLayoutChanging(
    rowKeys.length > 0 ? [layoutVersion, headerHeight, ...rowKeys].join() : "",
  )

  return (
    <View style={styles.container}>
      <IsResortingContext value={isResorting}>
        <FlashList
          data={page.rows}
          keyExtractor={getRowKey}
          renderItem={({ item, index }) => (
            <RowKeyContext value={getRowKey(item)}>
              <View style={styles.row}>{renderRow(item, index)}</View>
            </RowKeyContext>
          )}
          CellRendererComponent={MovingCell}
          ListHeaderComponent={
            <View
              onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
              style={header && styles.header}
            >
              {header}
            </View>
          }
          ListEmptyComponent={
            <View style={styles.row}>{page.rows ? emptyState : <Skeleton />}</View>
          }
          onEndReached={page.loadMore}
          onEndReachedThreshold={1}
          // A row that moves to the top has to come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </IsResortingContext>
      {isResorting && <TapGuard />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { gap: 10, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  // The last row can scroll clear of the add button, a snackbar and the home indicator.
  content: { paddingBottom: 100 },
})
