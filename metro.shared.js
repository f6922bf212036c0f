const fs = require("node:fs")
const path = require("node:path")
const { escapeRegExp } = require("es-toolkit")
const { withNativeWind } = require("nativewind/metro")

// lib/i18n.ts requires these as modules.
const FALLBACK_LANGUAGES = ["nb", "en"]

/**
 * Metro compiles every .json file into the bytecode, where the translations would take about 2 MB.
 * Copies with another extension are shipped as assets instead.
 */
function writeTranslationAssets() {
	const inputDirectory = path.join(__dirname, "locales")
	const outputDirectory = path.join(__dirname, "assets", "locales")
	fs.mkdirSync(outputDirectory, { recursive: true })
	for (const { base, name, ext } of fs.readdirSync(inputDirectory).map(path.parse)) {
		if (ext !== ".json" || FALLBACK_LANGUAGES.includes(name)) continue
		fs.copyFileSync(path.join(inputDirectory, base), path.join(outputDirectory, `${name}.txt`))
	}
}

/** Applies the settings that the production project root and dev/ have in common. */
function withAppConfig(config) {
	writeTranslationAssets()
	config.resolver.assetExts.push("txt")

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
