import type { SchoolList } from "@/types/api"
import type { ApiClient } from "./client"
import { ApiError } from "./errors"
import { unwrap } from "./unwrap"

const NOT_MODIFIED_STATUS = 304

export interface RegisterSnapshot extends SchoolList {
	etag: string | null
}

/** Downloads the register. Returns null if it still has `etag`. */
export async function fetchRegister(
	api: ApiClient,
	etag?: string | null,
): Promise<RegisterSnapshot | null> {
	const request = api.GET("/schools", { headers: { "If-None-Match": etag } })
	try {
		const { schools } = await unwrap(request)
		const { response } = await request
		return { schools, etag: response.headers.get("ETag") }
	} catch (error) {
		if (error instanceof ApiError && error.status === NOT_MODIFIED_STATUS) return null
		throw error
	}
}
