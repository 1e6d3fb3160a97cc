import type { ReactElement, ReactNode } from "react"
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg"

import { useColors } from "@/providers/theme-provider"
import { FONTS } from "@/theme/typography"

type Position = { x: number; y: number }

const ROUND_STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const

function Backdrop({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg aria-hidden width={250} height={190} viewBox="0 0 250 190">
      <Circle cx={125} cy={98} r={84} fill={useColors().accentSoft} />
      {children}
    </Svg>
  )
}

function Shirt(): ReactElement {
  const colors = useColors()
  return (
    <>
      <Path
        d="M125 62v-8c0-5 9-6 9-14a9 9 0 0 0-18 0M106 68l19-8 19 8"
        stroke={colors.text}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Path
        d="M107 65c6 13 30 13 36 0l30 13 15 30-21 10-8-13v50a5 5 0 0 1-5 5H96a5 5 0 0 1-5-5v-50l-8 13-21-10 15-30z"
        fill={colors.primary}
      />
      <G transform="rotate(14 142 112)">
        <Path d="M142 92l10 9v26a3 3 0 0 1-3 3h-14a3 3 0 0 1-3-3v-26z" fill={colors.accent} />
        <Circle cx={142} cy={101} r={2} fill={colors.primary} />
      </G>
    </>
  )
}

function CommentBubble({ text, x, y }: Position & { text: string }): ReactElement {
  const colors = useColors()
  return (
    <>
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
    </>
  )
}

function CheckBadge({ x, y }: Position): ReactElement {
  const colors = useColors()
  return (
    <>
      <Circle cx={x} cy={y} r={19} fill={colors.green} stroke={colors.background} strokeWidth={4} />
      <Path
        d={`M${x - 7} ${y}l5 5 9-10`}
        stroke={colors.background}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
    </>
  )
}

export function ShirtIllustration({ comments }: { comments: [string, string] }): ReactElement {
  return (
    <Backdrop>
      <Shirt />
      <CommentBubble text={comments[0]} x={170} y={28} />
      <CommentBubble text={comments[1]} x={8} y={128} />
    </Backdrop>
  )
}

export function CustomersIllustration({ isChecked }: { isChecked?: boolean }): ReactElement {
  const colors = useColors()
  return (
    <Backdrop>
      <Circle cx={155} cy={80} r={17} fill={colors.accent} />
      <Path d="M125 136a30 32 0 0 1 60 0v2a5 5 0 0 1-5 5h-55z" fill={colors.accent} />
      <Circle cx={108} cy={69} r={22} fill={colors.primary} />
      <Path d="M68 138a40 40 0 0 1 80 0v5a6 6 0 0 1-6 6H74a6 6 0 0 1-6-6z" fill={colors.primary} />
      {isChecked && <CheckBadge x={190} y={46} />}
    </Backdrop>
  )
}

export function ParcelIllustration(): ReactElement {
  const colors = useColors()
  return (
    <Backdrop>
      <Rect x={79} y={84} width={92} height={64} rx={6} fill={colors.primary} />
      <Rect x={71} y={56} width={108} height={25} rx={6} fill={colors.primary} />
      <Path d="M114 56h22v54l-11-7-11 7z" fill={colors.accent} />
      <Path
        d="M91 127h24M91 136h14"
        stroke={colors.accentSoft}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <CheckBadge x={190} y={146} />
    </Backdrop>
  )
}

export function StreamIllustration(): ReactElement {
  const colors = useColors()
  return (
    <Backdrop>
      <Rect
        x={89}
        y={35}
        width={72}
        height={126}
        rx={14}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={3.5}
      />
      <Rect x={98} y={46} width={22} height={10} rx={5} fill={colors.red} />
      <G transform="translate(70 52) scale(0.44)">
        <Shirt />
      </G>
      <Path d="M101 137h34M101 147h22" stroke={colors.accent} strokeWidth={5} {...ROUND_STROKE} />
      <Path
        d="M174 82a26 26 0 0 1 0 32M186 72a42 42 0 0 1 0 52M76 82a26 26 0 0 0 0 32M64 72a42 42 0 0 0 0 52"
        stroke={colors.primary}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
    </Backdrop>
  )
}
