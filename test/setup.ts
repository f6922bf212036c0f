import "react-native-gesture-handler/jestSetup"
import "@/lib/i18n"

jest.mock("@/global.css", () => ({}))
jest.mock("@/lib/translationAssets", () => ({
	readTranslationAsset: jest.fn(async (code) => require(`@/locales/${code}.json`)),
}))
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock("react-native-reanimated", () => ({
	...require("react-native-reanimated/mock"),
	useReducedMotion: () => false,
}))
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
)
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
)

// FlashList 2.0.2's own jestSetup refers to an export that the package does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const viewport = { x: 0, y: 0, width: 390, height: 844 }
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: () => viewport,
		measureFirstChildLayout: () => viewport,
		measureItemLayout: () => ({ ...viewport, height: 60 }),
	}
})

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: require("react-native").View,
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }))
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "nb" }]) }))

jest.mock("expo-crypto", () => ({
	...jest.requireActual("expo-crypto"),
	randomUUID: () => require("node:crypto").randomUUID(),
}))

jest.mock("expo-notifications", () => require("./support/expoNotifications").expoNotifications)
jest.mock("expo-intent-launcher", () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }))
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("expo-background-task", () => ({
	BackgroundTaskResult: { Success: 1, Failed: 2 },
	registerTaskAsync: jest.fn(async () => {}),
}))
