const { omit } = require("es-toolkit")

process.env.TZ = "Europe/Oslo"
// Without this, Expo replaces the global fetch with a native module, which is a stub under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1"

const UNTRANSPILED_PACKAGE_PREFIXES = [
	"@?expo",
	"@?react-native",
	"@react-navigation",
	"standard-navigation",
	"@shopify/flash-list",
	"@formatjs",
	"nativewind",
	"toastify-react-native",
	"@?msw",
	"@open-draft",
	"rettime",
	"until-async",
]

function buildProject(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`)

	return {
		...omit(preset, ["watchPlugins"]),
		testMatch: ["**/*.test.{ts,tsx}", `**/*.test.${platform}.{ts,tsx}`],
		testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/(e2e|locales)/"],
		modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dist/", "<rootDir>/dev/dist/"],
		setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
		moduleNameMapper: {
			"^@/(.*)$": "<rootDir>/$1",
			"^react-native-vector-icons/(.*)$": "@expo/vector-icons/$1",
			// msw hides its Node entry points from the "react-native" export condition.
			"^msw$": require.resolve("msw"),
			"^msw/node$": require.resolve("msw/node"),
		},
		transform: { ...preset.transform, "\\.mjs$": "babel-jest" },
		transformIgnorePatterns: [
			`/node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGE_PREFIXES.join("|")}))`,
			...preset.transformIgnorePatterns.slice(1),
		],
	}
}

const localesProject = {
	displayName: "locales",
	roots: ["<rootDir>/test/locales"],
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	transformIgnorePatterns: ["/node_modules/(?!@formatjs)"],
}

module.exports = {
	projects: [...["ios", "android"].map(buildProject), localesProject],
	testTimeout: 30_000,
}
