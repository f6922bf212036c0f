import type { Middleware } from "openapi-fetch"

/**
 * The server answers 403 for a missing object. If an earlier DELETE of the same URL got no answer
 * from the server, that request has deleted the object, so the 403 becomes a 204.
 */
export function createRepeatedDeletionMiddleware(): Middleware {
	const unansweredUrls = new Set<string>()

	return {
		onError({ request }) {
			if (request.method === "DELETE") unansweredUrls.add(request.url)
		},
		onResponse({ request, response }) {
			if (request.method !== "DELETE") return undefined
			if (response.status >= 500) unansweredUrls.add(request.url)
			else if (unansweredUrls.delete(request.url) && response.status === 403) {
				return new Response(null, { status: 204 })
			}
			return undefined
		},
	}
}
