const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)
// The browser preview loads expo-sqlite's WebAssembly build.
config.resolver.assetExts.push("wasm")

module.exports = config
