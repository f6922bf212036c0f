const path = require("node:path")
const { escapeRegExp } = require("es-toolkit")
const { withNativeWind } = require("nativewind/metro")

/** Applies the settings that the production project root and dev/ have in common. */
function withAppConfig(config) {
	const serverDirectory = new RegExp(`^${escapeRegExp(path.join(__dirname, "server", path.sep))}`)
	config.resolver.blockList = [config.resolver.blockList, serverDirectory].flat()

	return withNativeWind(config, {
		input: path.join(__dirname, "global.css"),
		configPath: path.join(__dirname, "tailwind.config.ts"),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	})
}

module.exports = { withAppConfig }
