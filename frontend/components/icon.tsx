import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"

import { useColors } from "@/providers/theme-provider"
import type { ColorName } from "@/theme/colors"

export type IconName = keyof typeof Ionicons.glyphMap

type IconProps = { name: IconName; size?: number; color?: ColorName }

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 18, color = "text" }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
}
