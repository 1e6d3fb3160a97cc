import assert from "node:assert/strict"
import { readFileSync } from "node:fs"
import path from "node:path"

type Platform = "android" | "ios"
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> }
type SourceMap = { sources: string[] }

// Source map paths are relative to the workspace root.
const ENTRY_SOURCE = "/frontend/index.ts"
const FORBIDDEN_SOURCE_PATTERN = /^\/frontend\/(dev\/|test\/|.*\.test\.tsx?$)/

export function checkHermesBundle(exportDirectory: string, platform: Platform): void {
  const readExportFile = (fileName: string): string =>
    readFileSync(path.join(exportDirectory, fileName), "utf8")

  const metadata: ExportMetadata = JSON.parse(readExportFile("metadata.json"))
  const { bundle } = metadata.fileMetadata[platform]
  assert.ok(bundle.endsWith(".hbc"), `${bundle} must be Hermes bytecode`)

  const { sources }: SourceMap = JSON.parse(readExportFile(`${bundle}.map`))
  assert.ok(sources.includes(ENTRY_SOURCE), `the ${platform} bundle must contain ${ENTRY_SOURCE}`)

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
  assert.ok(
    forbiddenSources.length === 0,
    `the ${platform} bundle must not contain ${forbiddenSources.join(", ")}`,
  )
}
