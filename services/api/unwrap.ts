import type { ErrorBody } from "@/types/api"
import { ApiError, createNetworkError } from "./errors"

export interface ApiResult<Data> {
	data?: Data
	/** A string when a proxy answered instead of the API. */
	error?: ErrorBody | string
	response: Response
}

/** Returns the body of a successful response, and throws an `ApiError` for any other outcome. */
export function unwrap<Data>(request: Promise<ApiResult<Data>>): Promise<Data>
export async function unwrap(request: Promise<ApiResult<unknown>>): Promise<unknown> {
	const { data, error, response } = await request.catch((cause: unknown) => {
		throw cause instanceof ApiError ? cause : createNetworkError(cause)
	})
	if (response.ok) return data
	if (typeof error === "object") throw new ApiError(response.status, error)
	throw new ApiError(response.status, {
		code: response.status >= 500 ? "service_unavailable" : "unknown",
		message: `The response with status ${response.status} has no error body.`,
		fields: {},
	})
}
