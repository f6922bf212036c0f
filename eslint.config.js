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
const METHODS_MISSING_IN_HERMES = [
	{ object: "Array", property: "fromAsync" },
	{ object: "Map", property: "groupBy" },
	{ object: "Object", property: "groupBy" },
	{ property: "toSorted" },
	...[
		"difference",
		"intersection",
		"isDisjointFrom",
		"isSubsetOf",
		"isSupersetOf",
		"symmetricDifference",
	].map((property) => ({ property })),
	{ property: "union", allowObjects: ["z"] },
]
const REACT_LAYERS = ["components", "contexts", "hooks", "navigation", "screens"]
const TEST_FILES = ["test/**", "**/*.test.*"]

const TEXT_PROP_PATTERN =
	"/^(alt|aria-label|aria-valuetext|error|subtitle|(.*L|l)abel|(.*T|t)(itle|ext)|(.*M|m)essage|(accessibilityH|h)int|description|explanation|placeholder|value)$/"
const TEXT_CONTAINERS = [
	`JSXAttribute[name.name=${TEXT_PROP_PATTERN}]`,
	`JSXAttribute[name.name=${TEXT_PROP_PATTERN}] > JSXExpressionContainer`,
	":matches(JSXElement, JSXFragment) > JSXExpressionContainer",
	"Property[key.name=/^(label|title|subtitle|confirmLabel|cancelLabel)$/]",
	"CallExpression[callee.name=confirm] > ObjectExpression > Property[key.name=message]",
]
const LITERAL_WITH_LETTERS =
	":matches(Literal[value=/[a-zæøå]/i], TemplateLiteral:has(> TemplateElement[value.cooked=/[a-zæøå]/i]))"
const LITERAL_TEXT_SELECTOR = TEXT_CONTAINERS.flatMap((container) => [
	`${container} > ${LITERAL_WITH_LETTERS}`,
	`${container} > :matches(ConditionalExpression, LogicalExpression) > ${LITERAL_WITH_LETTERS}`,
]).join(", ")

function buildImportPattern(directories, message) {
	return { regex: `^(@/|(\\.{1,2}/)+)(${directories.join("|")})(/|$)`, message }
}

const DEV_IMPORT_PATTERN = buildImportPattern(
	["dev", "test"],
	"Production code must not import from dev/ or test/.",
)

function restrictLayerImports(files, higherLayers, ignores = []) {
	const message = `This layer may import only types from ${higherLayers.join(", ")}.`
	const pattern = { ...buildImportPattern(higherLayers, message), allowTypeImports: true }
	return {
		files,
		ignores: [...TEST_FILES, ...ignores],
		rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORT_PATTERN, pattern] }] },
	}
}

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
			"no-restricted-imports": ["error", { patterns: [DEV_IMPORT_PATTERN] }],
			"no-restricted-syntax": [
				"error",
				{ selector: LITERAL_TEXT_SELECTOR, message: "Text that users see must come from t()." },
				{ selector: "Literal[regex.flags=/v/]", message: "Hermes does not implement the v flag." },
			],
			"no-restricted-properties": [
				"error",
				...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
					object: "Intl",
					property,
					message: `Hermes does not implement Intl.${property}.`,
				})),
				...METHODS_MISSING_IN_HERMES.map((method) => ({
					...method,
					message: `Hermes does not implement ${method.property}.`,
				})),
			],
		},
	},
	restrictLayerImports(["{components,contexts,hooks}/**/*.{ts,tsx}"], ["screens"]),
	restrictLayerImports(["{helpers,lib}/**/*.{ts,tsx}"], [...REACT_LAYERS, "services"]),
	restrictLayerImports(
		["services/**/*.{ts,tsx}"],
		REACT_LAYERS,
		// Assembles AppServices, which include the date picker component.
		["services/device/deviceServices.ts"],
	),
	{
		// These evaluate a language's modules on first use.
		files: ["lib/{dayjs,i18n}.ts"],
		rules: { "@typescript-eslint/no-require-imports": "off" },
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
