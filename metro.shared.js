const path = require("node:path")
const { escapeRegExp } = require("es-toolkit")
const { withNativeWind } = require("nativewind/metro")

/** Applies the settings that the production project root and dev/ have in common. */
function withAppConfig(config) {
	const serverDirectory = new RegExp(`^${escapeRegExp(path.join(__dirname, "server", path.sep))}`)
	config.resolver.blockList = [config.resolver.blockList, serverDirectory].flat()

	const appConfig = withNativeWind(config, {
		input: path.join(__dirname, "global.css"),
		configPath: path.join(__dirname, "tailwind.config.ts"),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	})

	// NativeWind makes this path relative to the working directory, but compares it with paths relative
	// to the project root. Without the correction, phone bundles of dev/ contain no styles.
	const { transformer, projectRoot } = appConfig
	transformer.cssInterop_outputDirectory = path.relative(
		projectRoot,
		transformer.cssInterop_outputDirectory,
	)

	return appConfig
}

module.exports = { withAppConfig }
