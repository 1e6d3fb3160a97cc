import plist from "@expo/plist"
import assert from "node:assert/strict"
import { readFileSync } from "node:fs"
import path from "node:path"

type InfoPropertyList = {
  CFBundleLocalizations?: string[]
  LSApplicationQueriesSchemes?: string[]
  NSAppTransportSecurity?: { NSAllowsArbitraryLoads?: boolean }
}

/** The complete list, so a camera, microphone or Face ID permission fails the check. */
const EXPECTED_USAGE_KEYS = ["NSPhotoLibraryAddUsageDescription", "NSPhotoLibraryUsageDescription"]
const TRANSLATED_LOCALES = ["es", "pt-BR"]
const TIME_SENSITIVE_ENTITLEMENT = "com.apple.developer.usernotifications.time-sensitive"

export function checkIosPropertyLists(projectDirectory: string): void {
  const readTargetFile = (fileName: string): string =>
    readFileSync(path.join(projectDirectory, "Dibsbook", fileName), "utf8")

  const info: InfoPropertyList = plist.parse(readTargetFile("Info.plist"))
  const usageKeys = Object.keys(info).filter((key) => key.endsWith("UsageDescription"))
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS)
  assert.deepEqual(info.LSApplicationQueriesSchemes, ["whatsapp"])
  assert.deepEqual(info.CFBundleLocalizations, ["en", ...TRANSLATED_LOCALES])
  assert.ok(
    !info.NSAppTransportSecurity?.NSAllowsArbitraryLoads,
    "NSAllowsArbitraryLoads must not be true",
  )

  for (const locale of TRANSLATED_LOCALES) {
    const translations = readTargetFile(`Supporting/${locale}.lproj/InfoPlist.strings`)
    for (const key of usageKeys) {
      assert.ok(translations.includes(key), `${key} must have a translation for ${locale}`)
    }
  }

  const entitlements: Record<string, unknown> = plist.parse(readTargetFile("Dibsbook.entitlements"))
  assert.ok(entitlements[TIME_SENSITIVE_ENTITLEMENT], `${TIME_SENSITIVE_ENTITLEMENT} must be true`)
}
