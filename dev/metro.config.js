const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withAppConfig } = require("../metro.shared")

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.dirname(__dirname)]
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm")

module.exports = withAppConfig(config)
