import { configure } from "@testing-library/react-native"
import type { Database } from "sql.js"
import { createDeviceServices } from "@/services/device/deviceServices"
import { getSessionManager } from "@/services/session/sessionManager"
import { buildProfile } from "@/test/factories/people"
import type { ProfileEntity } from "@/types/api"
import type { Entity } from "@/types/entities"
import type { AppServices } from "@/types/services"
import { expoLinking } from "./expoLinking"
import { resetNotifications } from "./expoNotifications"
import { API_URL, mockRoute, setSnapshot } from "./mockApi"
import { createSqlJsDriver } from "./sqlJsDriver"

export interface SessionOptions {
	profile?: ProfileEntity
	entities?: Entity[]
}

jest.mock("expo-sqlite", () => ({}))

// A wait can span the sync debounce and a retry.
configure({ asyncUtilTimeout: 10_000 })

const devices: TestDevice[] = []

/** A phone with storage in memory. Its other services are the real ones, on mocked Expo modules. */
export class TestDevice {
	readonly secureItems = new Map<string, string>()
	readonly databaseFiles = new Map<string, Database>()
	services: AppServices

	constructor(overrides: Partial<AppServices> = {}) {
		this.services = {
			...createDeviceServices({ apiUrl: API_URL, loadBundledRegister: async () => [] }),
			secureStorage: {
				getItem: async (key) => this.secureItems.get(key) ?? null,
				setItem: async (key, value) => void this.secureItems.set(key, value),
				deleteItem: async (key) => void this.secureItems.delete(key),
			},
			sqlDriver: createSqlJsDriver(this.databaseFiles),
			setLayoutDirection: jest.fn(async () => {}),
			...overrides,
		}
		devices.push(this)
	}

	get manager() {
		return getSessionManager(this.services)
	}

	get session() {
		const session = this.manager.session.getValue()
		if (!session) throw new Error("No user is signed in on this device.")
		return session
	}

	/** Signs in and stores a first snapshot of `entities`. */
	async signIn({ profile = buildProfile(), entities = [] }: SessionOptions = {}) {
		setSnapshot([profile, ...entities])
		await this.manager.restoreSession()
		await this.manager.signIn({ token: `token-${profile.id}`, profile })
		await this.session.sync.syncNow()
		return this.session
	}

	stopApp() {
		this.manager.session.getValue()?.stop()
	}

	/** Starts the app again with nothing but what it stored. */
	async restartApp() {
		this.stopApp()
		await this.manager.session.getValue()?.database.close()
		this.services = { ...this.services }
		await this.manager.restoreSession()
	}
}

beforeEach(() => {
	mockRoute("put", "/push/device", () => ({ token: "push-token" }))
	resetNotifications()
	expoLinking.clearInitialURL()
})

afterEach(() => {
	for (const device of devices.splice(0)) device.stopApp()
})
