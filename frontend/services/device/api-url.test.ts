import { resolveApiUrl } from "./api-url"

const metroBundleUrl = "http://192.168.1.20:8081/frontend/index.bundle?platform=android"

describe("in a development build", () => {
  it.each([undefined, ""])(
    "uses port 8000 of Metro's host when configuredUrl is %p",
    (configuredUrl) => {
      expect(resolveApiUrl({ configuredUrl, metroBundleUrl })).toBe("http://192.168.1.20:8000")
    },
  )

  it("prefers configuredUrl, even with http", () => {
    const configuredUrl = "http://192.168.1.30:9000"
    expect(resolveApiUrl({ configuredUrl, metroBundleUrl })).toBe(configuredUrl)
  })
})

describe("in a release build", () => {
  it("removes whitespace and the trailing slash", () => {
    const configuredUrl = " https://api.example.com/ "
    expect(resolveApiUrl({ configuredUrl, metroBundleUrl: null })).toBe("https://api.example.com")
  })

  it.each([undefined, "http://api.example.com", "api.example.com"])(
    "rejects %p",
    (configuredUrl) => {
      expect(() => resolveApiUrl({ configuredUrl, metroBundleUrl: null })).toThrow(
        "EXPO_PUBLIC_API_URL must be an https URL",
      )
    },
  )
})
