import { createContext, use, useRef, type ReactElement } from "react"
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"

/** The key of the list row that a cell shows. Lists reuse cells, so it can change under a finger. */
export const RowKeyContext = createContext<string | null>(null)

export type Action = { label: string; onPress(): void }

type TappableProps = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>
  onPress(): void
}

/** The base of every control: a button role, and pressed and disabled states. */
export function Tappable({ style, onPress, ...props }: TappableProps): ReactElement {
  const rowKey = use(RowKeyContext)
  const pressedRowKeyRef = useRef<string | null>(null)

  function handlePress(): void {
    // A screen reader presses without a press-in.
    const pressedRowKey = pressedRowKeyRef.current ?? rowKey
    pressedRowKeyRef.current = null
    if (pressedRowKey === rowKey) onPress()
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={() => {
        pressedRowKeyRef.current = rowKey
      }}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})
