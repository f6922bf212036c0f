import { reloadAppAsync } from "expo"
import { I18nManager } from "react-native"
import { setLayoutDirection } from "./layoutDirection"

const mockItems = new Map()

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }))
jest.mock("expo-secure-store", () => ({
	getItemAsync: async (key: string) => mockItems.get(key),
	setItemAsync: async (key: string, value: string) => mockItems.set(key, value),
	deleteItemAsync: async (key: string) => mockItems.delete(key),
}))

const allowRTL = jest.spyOn(I18nManager, "allowRTL")
const forceRTL = jest.spyOn(I18nManager, "forceRTL")

beforeEach(() => {
	jest.clearAllMocks()
	mockItems.clear()
	I18nManager.isRTL = false
})

test("does not reload when the direction is unchanged", async () => {
	await setLayoutDirection("ltr")

	expect(reloadAppAsync).not.toHaveBeenCalled()
})

test("reloads once for each change of direction", async () => {
	for (const direction of ["rtl", "ltr", "rtl"] as const) {
		await setLayoutDirection(direction)
		expect(forceRTL).toHaveBeenLastCalledWith(direction === "rtl")

		I18nManager.isRTL = direction === "rtl"
		await setLayoutDirection(direction)
	}

	expect(reloadAppAsync).toHaveBeenCalledTimes(3)
})

test("overrides the direction of a right-to-left phone", async () => {
	I18nManager.isRTL = true

	await setLayoutDirection("ltr")

	expect(allowRTL).toHaveBeenCalledWith(false)
	expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

test("does not reload again after a reload that had no effect", async () => {
	await setLayoutDirection("rtl")
	await setLayoutDirection("rtl")

	expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})
