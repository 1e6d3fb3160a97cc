import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import type { ColorName } from "@/theme/colors"
import { SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { CARD_PADDING } from "./card"
import { IconDisc } from "./disc"
import { Icon, type IconName } from "./icon"
import { Column, SplitRow } from "./layout"
import { SwitchIndicator } from "./switch-indicator"
import { Tappable } from "./tappable"

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: CARD_PADDING.paddingHorizontal,
    paddingVertical: 10,
  },
})

type RowFrameProps = { onPress?(): void; children: ReactNode }

/** A row of a `RowGroup`. With `onPress` it is a button that ends in a chevron. */
export function RowFrame({ onPress, children }: RowFrameProps): ReactElement {
  if (!onPress) return <View style={rowStyles.row}>{children}</View>
  return (
    <Tappable onPress={onPress} style={rowStyles.row}>
      {children}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </View>
    </Tappable>
  )
}

type RowLabelProps = { label: string; detail?: string; icon?: IconName; color?: ColorName }

function RowLabel({ label, detail, color }: RowLabelProps): ReactElement {
  return (
    <Column isFlexible>
      <AppText variant="bodyMedium" color={color}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </Column>
  )
}

type ListRowProps = Omit<RowLabelProps, "color"> & {
  value?: string
  trailing?: ReactNode
  isDestructive?: boolean
  onPress?(): void
}

export function ListRow({
  label,
  detail,
  icon,
  value,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress}>
      {icon && <IconDisc icon={icon} tone={isDestructive ? "red" : "primary"} />}
      <SplitRow trailing={value !== undefined && <AppText color="textMuted">{value}</AppText>}>
        <RowLabel label={label} detail={detail} color={isDestructive ? "redText" : "text"} />
      </SplitRow>
      {trailing}
    </RowFrame>
  )
}

type SwitchRowProps = Omit<RowLabelProps, "color"> & {
  isOn: boolean
  onChange(isOn: boolean): void
}

/** The whole row is the switch, which makes it an easy target for one thumb. */
export function SwitchRow({ isOn, onChange, icon, ...labelProps }: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      {icon && <IconDisc icon={icon} />}
      <RowLabel {...labelProps} />
      <SwitchIndicator isOn={isOn} />
    </Tappable>
  )
}

const styles = StyleSheet.create({ chevron: { marginLeft: -SPACING.sm } })
