import { execFileSync } from "node:child_process"
import { cpSync, rmSync } from "node:fs"
import path from "node:path"

import { checkAndroidManifest } from "./bundle-checks/android-manifest"
import { checkHermesBundle } from "./bundle-checks/hermes-bundle"
import { checkIosPropertyLists } from "./bundle-checks/ios-property-lists"
import { FRONTEND_DIRECTORY, ROOT_DIRECTORY } from "./paths"

const PREBUILD_DIRECTORY = path.join(ROOT_DIRECTORY, ".output", "prebuild")
const EXPORT_DIRECTORY = path.join(FRONTEND_DIRECTORY, "dist")
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"]

function runExpo(projectDirectory: string, expoArguments: string[]): void {
  execFileSync("npx", ["expo", ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
    stdio: "inherit",
  })
}

function checkBundles(): void {
  runExpo(FRONTEND_DIRECTORY, ["export", "--source-maps", "--output-dir", EXPORT_DIRECTORY])
  checkHermesBundle(EXPORT_DIRECTORY, "android")
  checkHermesBundle(EXPORT_DIRECTORY, "ios")
}

/** Prebuild rewrites package.json and the native projects, so it runs on a copy. */
async function checkNativeProjects(): Promise<void> {
  rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true })
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(FRONTEND_DIRECTORY, input), path.join(PREBUILD_DIRECTORY, input), {
      recursive: true,
    })
  }
  runExpo(PREBUILD_DIRECTORY, ["prebuild", "--no-install"])
  await checkAndroidManifest(path.join(PREBUILD_DIRECTORY, "android"))
  checkIosPropertyLists(path.join(PREBUILD_DIRECTORY, "ios"))
}

async function main(): Promise<void> {
  checkBundles()
  await checkNativeProjects()
  console.log("The Android and iOS bundles and native projects passed their checks.")
}

void main()
