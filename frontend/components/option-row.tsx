import type { ReactElement } from "react"

import { AppText } from "./app-text"
import { Icon } from "./icon"
import { rowStyles } from "./list-row"
import { Tappable, type Action } from "./tappable"

type OptionRowProps = Action & { detail?: string; isSelected: boolean }

export function OptionRow({ label, detail, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Tappable role="radio" aria-checked={isSelected} onPress={onPress} style={rowStyles.row}>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "primary" : "grey"}
      />
      <AppText variant="bodyMedium" isFlexible>
        {label}
      </AppText>
      {detail !== undefined && <AppText color="textMuted">{detail}</AppText>}
    </Tappable>
  )
}
