import { act, waitFor } from "@testing-library/react-native"
import { HttpResponse } from "msw"
import { getValue } from "@/services/database/values"
import { buildSchoolRecord } from "@/test/factories/schools"
import { createDeferred } from "@/test/support/deferred"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { renderHookSignedIn } from "@/test/support/render"
import { useRegister } from "./useRegister"

const BUNDLED_SCHOOLS = [buildSchoolRecord({ name: "Gamle skole" })]
const SERVER_SCHOOLS = [buildSchoolRecord({ name: "Nye skole" })]
const ETAG = 'W/"1"'

function mockRegister() {
	mockRoute("get", "/schools", () =>
		HttpResponse.json({ schools: SERVER_SCHOOLS }, { headers: { ETag: ETAG } }),
	)
}

function renderRegister(bundledSchools = BUNDLED_SCHOOLS) {
	return renderHookSignedIn(useRegister, {
		services: { loadBundledRegister: async () => bundledSchools },
	})
}

test("returns the bundled register before the server answers", async () => {
	const response = createDeferred()
	mockRoute("get", "/schools", () => response.promise.then(() => ({ schools: SERVER_SCHOOLS })))

	const { result } = await renderRegister()

	await waitFor(() => expect(result.current.schools).toEqual(BUNDLED_SCHOOLS))
	response.resolve()
	await waitFor(() => expect(result.current.schools).toEqual(SERVER_SCHOOLS))
})

test("stores the downloaded register with its ETag", async () => {
	mockRegister()

	const { result, session } = await renderRegister()

	await waitFor(() => expect(result.current.schools).toEqual(SERVER_SCHOOLS))
	const snapshot = await act(() =>
		session.database.read((reader) => getValue(reader, "device_state", "register")),
	)
	expect(snapshot).toEqual({ etag: ETAG, schools: SERVER_SCHOOLS })
})

test("offers a retry when the download fails and nothing is bundled", async () => {
	mockRoute("get", "/schools", () => buildErrorResponse(500, "internal_error"))
	const { result } = await renderRegister([])
	await waitFor(() => expect(result.current.errorMessage).toMatch(/Noe gikk galt hos oss/))

	mockRegister()
	await act(async () => result.current.retry())

	await waitFor(() =>
		expect(result.current).toMatchObject({ schools: SERVER_SCHOOLS, errorMessage: null }),
	)
})
