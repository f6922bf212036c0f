import "react-native-gesture-handler/jestSetup"
import "@/lib/i18n"

jest.mock("@/global.css", () => ({}))
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"))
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

jest.mock("expo-notifications", () => {
	const permission = { status: "granted", granted: true, canAskAgain: true }
	return {
		AndroidImportance: { DEFAULT: 5, HIGH: 6 },
		SchedulableTriggerInputTypes: { DATE: "date" },
		addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
		addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
		cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
		cancelScheduledNotificationAsync: jest.fn(async () => {}),
		clearLastNotificationResponse: jest.fn(),
		dismissAllNotificationsAsync: jest.fn(async () => {}),
		getAllScheduledNotificationsAsync: jest.fn(async () => []),
		getLastNotificationResponse: jest.fn(() => null),
		getPermissionsAsync: jest.fn(async () => permission),
		requestPermissionsAsync: jest.fn(async () => permission),
		scheduleNotificationAsync: jest.fn(async () => require("node:crypto").randomUUID()),
		setBadgeCountAsync: jest.fn(async () => true),
		setNotificationChannelAsync: jest.fn(async () => null),
		setNotificationHandler: jest.fn(),
	}
})
