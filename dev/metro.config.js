const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withAppConfig } = require("../metro.shared")

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.dirname(__dirname)]
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm")

const appConfig = withAppConfig(config)

// NativeWind makes this path relative to the working directory, but compares it with paths relative
// to the project root, and has no option for it. Without this, phone bundles of dev/ have no styles.
const { transformer } = appConfig
transformer.cssInterop_outputDirectory = path.relative(
	__dirname,
	transformer.cssInterop_outputDirectory,
)

module.exports = appConfig
