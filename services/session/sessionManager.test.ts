import { waitFor } from "@testing-library/react-native"
import { listEntities } from "@/services/database/entities"
import { listPendingWrites } from "@/services/database/pendingWrites"
import { buildOwnChild, buildProfile, USER_ID } from "@/test/factories/people"
import { buildErrorResponse, mockRoute, setApiReachable } from "@/test/support/mockApi"
import { TestDevice } from "@/test/support/session"
import { clearDeviceData } from "./deviceCleanup"

jest.mock("./deviceCleanup", () => ({ clearDeviceData: jest.fn() }))

const child = buildOwnChild()
let device: TestDevice

beforeEach(async () => {
	device = new TestDevice()
	await device.signIn({ entities: [child] })
	jest.mocked(clearDeviceData).mockClear()
})

function listChildren() {
	return device.session.database.read((reader) => listEntities(reader, "child"))
}

test("restores the session and its data without the network", async () => {
	setApiReachable(false)

	await device.restartApp()

	expect(await listChildren()).toEqual([child])
})

test("sign-out revokes the token", async () => {
	const requests = mockRoute("delete", "/auth/session", () => {})
	const { token } = device.session

	await device.manager.signOut()

	await waitFor(() => expect(requests).toMatchObject([{ token }]))
})

test("sign-out erases the user's data while offline too", async () => {
	setApiReachable(false)

	await device.manager.signOut()

	expect(device.databaseFiles.size).toBe(0)
	expect(device.secureItems.size).toBe(0)
	expect(clearDeviceData).toHaveBeenCalled()
})

describe("after a 401 with a queued write", () => {
	beforeEach(async () => {
		mockRoute("patch", "/me", () => buildErrorResponse(401, "unauthorized"))
		await device.session.queue.enqueueWrite({ kind: "preferences", changes: { theme: "dark" } })
		await waitFor(() => expect(device.manager.session.getValue()).toBeNull())
	})

	test("another user neither sees nor sends anything of the first user's", async () => {
		const requests = mockRoute("patch", "/me", () => buildProfile())

		const session = await device.signIn({ profile: buildProfile({ id: "other-user" }) })
		await session.queue.flush()

		expect(requests).toEqual([])
		expect(await listChildren()).toEqual([])
		expect(await session.database.read(listPendingWrites)).toEqual([])
		expect(clearDeviceData).toHaveBeenCalled()
	})

	test("the same user's write is sent with the new token", async () => {
		const requests = mockRoute("patch", "/me", () => buildProfile())

		await device.manager.signIn({ token: "new-token", profile: buildProfile() })
		await device.session.queue.flush()

		expect(requests).toMatchObject([{ token: "new-token", body: { theme: "dark" } }])
	})
})

describe("starts signed out", () => {
	const faults: Record<string, () => unknown> = {
		"with a token but no database": () => device.databaseFiles.clear(),
		"with a database but no token": () => device.secureItems.delete("session"),
		"with a database but no key to it": () => device.secureItems.delete(`database-key.${USER_ID}`),
		"when reading the token throws": () =>
			jest
				.spyOn(device.services.secureStorage, "getItem")
				.mockRejectedValueOnce(new Error("Could not decrypt")),
	}

	test.each(Object.entries(faults))("%s", async (_name, injectFault) => {
		injectFault()

		await device.restartApp()

		expect(device.manager.session.getValue()).toBeNull()
		await device.signIn({ profile: buildProfile({ id: "other-user" }) })
		expect(await listChildren()).toEqual([])
	})
})
