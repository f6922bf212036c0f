import "react-native-gesture-handler/jestSetup"
import "./support/timers"
import { cleanupAsync } from "@testing-library/react-native/pure"

// React captures a stack for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 20

// The library's own cleanup first yields to the event loop, where a list can render outside `act`.
afterEach(cleanupAsync)

jest.mock("@/global.css", () => ({}))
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

jest.mock("expo-crypto", () => ({
	...jest.requireActual("expo-crypto"),
	randomUUID: () => require("node:crypto").randomUUID(),
}))

jest.mock("expo-linking", () => require("./support/expoLinking").expoLinking)
jest.mock("expo-notifications", () => require("./support/expoNotifications").expoNotifications)
jest.mock("expo-intent-launcher", () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }))
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("expo-background-task", () => ({
	BackgroundTaskResult: { Success: 1, Failed: 2 },
	registerTaskAsync: jest.fn(async () => {}),
}))

// Jest's environment lacks these. A test that needs an idle period calls the recorded callback.
globalThis.requestIdleCallback = jest.fn()
globalThis.cancelIdleCallback = jest.fn()
