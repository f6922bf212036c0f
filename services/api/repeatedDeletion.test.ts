import { HttpResponse } from "msw"
import { API_URL, buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { createApiClient, type ApiClient } from "./client"
import { unwrap } from "./unwrap"

function deleteComment(api: ApiClient, commentId: string, response: Response) {
	mockRoute("delete", "/comments/{comment_id}", () => response)
	const params = { path: { comment_id: commentId } }
	return unwrap(api.DELETE("/comments/{comment_id}", { params }))
}

test.each([
	["a lost response", () => HttpResponse.error()],
	["a gateway timeout", () => new HttpResponse(null, { status: 504 })],
])("a 403 after %s counts as a deletion", async (_name, buildFirstResponse) => {
	const api = createApiClient(API_URL)
	await expect(deleteComment(api, "1", buildFirstResponse())).rejects.toThrow()

	const repetition = deleteComment(api, "1", buildErrorResponse(403, "forbidden"))

	await expect(repetition).resolves.toBeUndefined()
})

test("a 403 for another object stays an error", async () => {
	const api = createApiClient(API_URL)
	await expect(deleteComment(api, "1", HttpResponse.error())).rejects.toThrow()

	const deletion = deleteComment(api, "2", buildErrorResponse(403, "forbidden"))

	await expect(deletion).rejects.toMatchObject({ code: "forbidden" })
})
