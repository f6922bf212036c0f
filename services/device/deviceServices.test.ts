import * as SecureStore from "expo-secure-store"
import { openUserDatabase } from "@/services/database/userDatabase"
import { createDeviceServices } from "./deviceServices"

const mockExecute = jest.fn()

jest.mock("expo-secure-store", () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
	getItemAsync: async () => null,
	setItemAsync: jest.fn(),
}))
jest.mock("expo-sqlite", () => ({
	deleteDatabaseAsync: jest.fn(),
	openDatabaseAsync: async () => ({
		execAsync: mockExecute,
		runAsync: mockExecute,
		getAllAsync: async () => [],
		closeAsync: jest.fn(),
	}),
}))

test("encrypts a new database with a key that backups cannot move to another device", async () => {
	const services = createDeviceServices({ apiUrl: "", loadBundledRegister: async () => [] })

	await openUserDatabase(services, "user")

	const [, key, options] = jest.mocked(SecureStore.setItemAsync).mock.calls[0]!
	expect(key).toMatch(/^[0-9a-f]{64}$/)
	expect(options).toEqual({ keychainAccessible: "this-device-only" })
	expect(mockExecute.mock.calls[0][0]).toMatch(`PRAGMA key = "x'${key}'"`)
})
