import { HttpResponse } from "msw"
import { API_URL, mockRoute } from "@/test/support/mockApi"
import { createApiClient } from "./client"
import { fetchRegister } from "./register"

test("sends the stored ETag, and returns null for status 304", async () => {
	mockRoute("get", "/schools", () => new HttpResponse(null, { status: 304 }))
	const api = createApiClient(API_URL)
	const sentEtags: (string | null)[] = []
	api.use({ onRequest: ({ request }) => void sentEtags.push(request.headers.get("If-None-Match")) })

	expect(await fetchRegister(api, 'W/"1"')).toBeNull()
	expect(sentEtags).toEqual(['W/"1"'])
})
