const DEVELOPMENT_API_PORT = 8000

type ApiUrlSources = {
  /** The value of EXPO_PUBLIC_API_URL when the bundle was built. */
  configuredUrl: string | undefined
  /** The URL that Metro served the bundle from, or null in a release build. */
  metroBundleUrl: string | null
}

export function resolveApiUrl({ configuredUrl = "", metroBundleUrl }: ApiUrlSources): string {
  const apiUrl = configuredUrl.trim().replace(/\/+$/, "")
  if (metroBundleUrl !== null) {
    // On a phone, localhost is the phone. The development API runs on Metro's host.
    return apiUrl || `http://${new URL(metroBundleUrl).hostname}:${DEVELOPMENT_API_PORT}`
  }
  if (!apiUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, got "${apiUrl}"`)
  }
  return apiUrl
}
