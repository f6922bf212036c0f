const { availableParallelism } = require("node:os")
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
// These import nothing of React Native's.
const NODE_TESTS = "<rootDir>/(helpers|lib|test/locales)/"
// These render no screen and call no device adapter, so one platform covers them.
const PLATFORM_INDEPENDENT_TESTS = "<rootDir>/services/(api|database|queue|socket|sync)/"

const sharedConfig = {
	modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dist/", "<rootDir>/dev/dist/"],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/$1",
		"^react-native-vector-icons/(.*)$": "@expo/vector-icons/$1",
		// msw hides its Node entry points from the "react-native" export condition.
		"^msw$": require.resolve("msw"),
		"^msw/node$": require.resolve("msw/node"),
	},
	transformIgnorePatterns: [
		`/node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGE_PREFIXES.join("|")}))`,
	],
	// Looking up a global is slow in Jest's sandbox, and React does it for every element.
	sandboxInjectedGlobals: ["Array", "Error", "Math", "Object"],
}

function buildTransform(platform) {
	const caller = { name: "metro", bundler: "jest", platform, engine: "hermes" }
	// Libraries skip the NativeWind and worklet plugins, which take most of Babel's time.
	const libraryPreset = ["babel-preset-expo", { worklets: false, reanimated: false }]
	return {
		"/node_modules/.+\\.m?[jt]sx?$": [
			"babel-jest",
			{ caller, configFile: false, babelrc: false, presets: [libraryPreset] },
		],
		"\\.[jt]sx?$": ["babel-jest", { caller }],
	}
}

function buildPlatformProject(platform, ignoredTests = []) {
	const preset = require(`jest-expo/${platform}/jest-preset`)

	return {
		...omit(preset, ["watchPlugins"]),
		...sharedConfig,
		displayName: platform,
		testMatch: ["**/*.test.{ts,tsx}", `**/*.test.${platform}.{ts,tsx}`],
		testPathIgnorePatterns: ["/node_modules/", NODE_TESTS, ...ignoredTests],
		setupFilesAfterEnv: ["<rootDir>/test/setupLanguage.ts", "<rootDir>/test/setup.ts"],
		transform: { ...buildTransform(platform), ...omit(preset.transform, ["\\.[jt]sx?$"]) },
	}
}

function buildNodeProject(displayName, directories) {
	return {
		...sharedConfig,
		displayName,
		testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
		setupFilesAfterEnv: ["<rootDir>/test/setupLanguage.ts"],
		transform: buildTransform("ios"),
	}
}

module.exports = {
	projects: [
		buildPlatformProject("ios"),
		buildPlatformProject("android", [PLATFORM_INDEPENDENT_TESTS]),
		buildNodeProject("helpers", ["helpers", "lib"]),
		buildNodeProject("locales", ["test/locales"]),
	],
	// The default leaves one core idle. A worker takes up to 1 GB.
	maxWorkers: Math.min(availableParallelism(), 4),
	testTimeout: 30_000,
}
