const expoConfig = require("eslint-config-expo/flat")
const i18next = require("eslint-plugin-i18next")
const { defineConfig, globalIgnores } = require("eslint/config")
const typescript = require("typescript-eslint")

const INTL_APIS_MISSING_IN_HERMES = [
	"DisplayNames",
	"ListFormat",
	"Locale",
	"PluralRules",
	"RelativeTimeFormat",
	"Segmenter",
]
const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"]

module.exports = defineConfig(
	globalIgnores([
		"server",
		"**/dist",
		"**/.expo",
		"android",
		"ios",
		"test-results",
		"types/api.ts",
	]),
	expoConfig,
	{
		files: ["**/*.js"],
		languageOptions: { globals: { __dirname: "readonly" } },
	},
	{
		files: ["**/*.{ts,tsx}"],
		extends: [typescript.configs.recommended],
		rules: {
			"@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
			"@typescript-eslint/no-empty-object-type": [
				"error",
				{ allowInterfaces: "with-single-extends" },
			],
			// tsc checks imports.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			"import/no-unresolved": "off",
		},
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: [...TEST_FILES, "dev/**", "*.config.ts"],
		extends: [i18next.configs["flat/recommended"]],
		rules: {
			"no-restricted-imports": [
				"error",
				{
					patterns: [
						{
							regex: "^(@/|(\\.{1,2}/)+)(dev|test)(/|$)",
							message: "Production code must not import from dev/ or test/.",
						},
					],
				},
			],
			"no-restricted-properties": [
				"error",
				...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
					object: "Intl",
					property,
					message: `Hermes does not implement Intl.${property}.`,
				})),
			],
		},
	},
	{
		files: [...TEST_FILES, "*.config.ts"],
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
	{
		// Playwright fixtures take an object pattern and a callback named `use`.
		files: ["test/e2e/**", "test/screenshots/**"],
		rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
	},
)
