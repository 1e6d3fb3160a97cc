import which from "which"

/** Returns the full path of CHROMIUM_PATH, or of `chromium` on PATH. */
export function findChromium(): string {
  return which.sync(process.env.CHROMIUM_PATH ?? "chromium")
}
