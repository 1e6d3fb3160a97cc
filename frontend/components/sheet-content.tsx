import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"

import { SPACING } from "@/theme/metrics"

/** A text field calls this with its own view when it takes focus. */
export const RevealFieldContext = createContext<(field: View | null) => void>(() => {})

/** Room below a focused field for its error or a row of suggestions. */
const FIELD_CLEARANCE = 56

/** Scrolls to the focused field when the keyboard leaves a sheet too little height for all of it. */
export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const focusedFieldRef = useRef<View>(null)
  const viewportHeightRef = useRef(0)

  const revealField = useCallback((field: View | null) => {
    focusedFieldRef.current = field
    if (!contentRef.current) return
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FIELD_CLEARANCE - viewportHeightRef.current)
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false })
    })
  }, [])

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height
        revealField(focusedFieldRef.current)
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
})
