import type { ReactElement } from "react"
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg"

import { useColors } from "@/providers/theme-provider"
import { FONTS } from "@/theme/typography"

type ShirtIllustrationProps = { upperComment: string; lowerComment: string }

export function ShirtIllustration({
  upperComment,
  lowerComment,
}: ShirtIllustrationProps): ReactElement {
  const colors = useColors()
  const comments = [
    { text: upperComment, x: 170, y: 28 },
    { text: lowerComment, x: 8, y: 128 },
  ]
  return (
    <Svg aria-hidden width={250} height={190} viewBox="0 0 250 190">
      <Circle cx={125} cy={98} r={84} fill={colors.accentSoft} />
      <Path
        d="M125 62v-8c0-5 9-6 9-14a9 9 0 0 0-18 0M106 68l19-8 19 8"
        fill="none"
        stroke={colors.text}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M107 65c6 13 30 13 36 0l30 13 15 30-21 10-8-13v50a5 5 0 0 1-5 5H96a5 5 0 0 1-5-5v-50l-8 13-21-10 15-30z"
        fill={colors.primary}
      />
      <G transform="rotate(14 142 112)">
        <Path d="M142 92l10 9v26a3 3 0 0 1-3 3h-14a3 3 0 0 1-3-3v-26z" fill={colors.accent} />
        <Circle cx={142} cy={101} r={2} fill={colors.primary} />
      </G>
      {comments.map(({ text, x, y }) => (
        <G key={x}>
          <Rect
            x={x}
            y={y}
            width={72}
            height={36}
            rx={18}
            fill={colors.surface}
            stroke={colors.border}
          />
          <Text
            x={x + 36}
            y={y + 23}
            fill={colors.text}
            fontFamily={FONTS.bold}
            fontSize={15}
            textAnchor="middle"
          >
            {text}
          </Text>
        </G>
      ))}
    </Svg>
  )
}
