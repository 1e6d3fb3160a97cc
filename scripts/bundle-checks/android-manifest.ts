import { AndroidConfig } from "@expo/config-plugins"
import assert from "node:assert/strict"
import path from "node:path"

const EXPECTED_PERMISSIONS = ["INTERNET", "SCHEDULE_EXACT_ALARM", "VIBRATE"]
/** Gradle merges in each library's permissions unless the app's manifest removes them. */
const BLOCKED_PERMISSIONS = ["CAMERA", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]

function getPermissionName(permission: AndroidConfig.Manifest.ManifestUsesPermission): string {
  return permission.$["android:name"].replace("android.permission.", "")
}

export async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "app/src/main/AndroidManifest.xml"),
  )

  const permissions = manifest["uses-permission"] ?? []
  const requestedNames = permissions
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map(getPermissionName)
  assert.deepEqual(requestedNames.sort(), EXPECTED_PERMISSIONS)

  const removedNames = permissions
    .filter((permission) => permission.$["tools:node"] === "remove")
    .map(getPermissionName)
  for (const name of BLOCKED_PERMISSIONS) {
    assert.ok(removedNames.includes(name), `AndroidManifest.xml must remove ${name}`)
  }

  const queriedSchemes = manifest.queries
    .flatMap((query) => query.intent ?? [])
    .flatMap((intent) => intent.data ?? [])
    .map((data) => data.$["android:scheme"])
  assert.ok(queriedSchemes.includes("whatsapp"), "<queries> must declare the whatsapp scheme")

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest }).$
  assert.equal(application["android:allowBackup"], "false", "allowBackup must be false")
  assert.notEqual(
    application["android:usesCleartextTraffic"],
    "true",
    "usesCleartextTraffic must not be true",
  )
}
