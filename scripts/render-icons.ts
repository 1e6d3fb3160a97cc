import { chromium } from "@playwright/test"
import { readFileSync } from "node:fs"
import path from "node:path"

import { findChromium } from "./chromium"
import { FRONTEND_DIRECTORY } from "./paths"

type Icon = { name: string; source: string; sizePx: number; scale: number; background?: string }

const ASSET_DIRECTORY = path.join(FRONTEND_DIRECTORY, "assets")
const LOGO_BACKGROUND = "#4B3FD6"
/** Android shows the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 72 / 108

const ICONS: Icon[] = [
  { name: "icon", source: "logo", sizePx: 1024, scale: 1, background: LOGO_BACKGROUND },
  {
    name: "adaptive-icon",
    source: "logo",
    sizePx: 1024,
    scale: ADAPTIVE_SCALE,
    background: LOGO_BACKGROUND,
  },
  { name: "monochrome-icon", source: "logo-monochrome", sizePx: 1024, scale: ADAPTIVE_SCALE },
  { name: "notification-icon", source: "logo-monochrome", sizePx: 96, scale: 1.25 },
  { name: "splash-icon", source: "logo", sizePx: 1024, scale: 1 },
]

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  })
  for (const { name, source, sizePx, scale, background = "none" } of ICONS) {
    const svg = readFileSync(path.join(ASSET_DIRECTORY, "source", `${source}.svg`), "utf8")
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } })
    await page.setContent(`
      <style>
        body { margin: 0; background: ${background} }
        svg { display: block; scale: ${scale} }
      </style>
      ${svg}`)
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: true })
  }
  await browser.close()
}

void renderIcons()
