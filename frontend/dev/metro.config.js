const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)
// The browser preview loads expo-sqlite's WebAssembly build.
config.resolver.assetExts.push("wasm")
// An export inlines this variable, but Metro's cache key omits it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? ""

module.exports = config
