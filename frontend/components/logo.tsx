import type { ReactElement } from "react"
import Svg, { Circle, G, Path, Rect } from "react-native-svg"

import { COLORS } from "@/theme/colors"

export function Logo({ size = 52 }: { size?: number }): ReactElement {
  const { primary, background, red, yellow, green } = COLORS.light
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={primary} />
      <G transform="rotate(28 48 48)">
        <Path
          d="M44 13a6 6 0 0 1 8 0l13 13a8 8 0 0 1 2 5v42a8 8 0 0 1-8 8H37a8 8 0 0 1-8-8V31a8 8 0 0 1 2-5z"
          fill={background}
        />
        <Circle cx={48} cy={23} r={2.8} fill={primary} />
        <Circle cx={48} cy={38} r={6.2} fill={red} />
        <Circle cx={48} cy={53} r={6.2} fill={yellow} />
        <Circle cx={48} cy={68} r={6.2} fill={green} />
      </G>
    </Svg>
  )
}
