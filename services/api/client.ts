import createClient, { type Client } from "openapi-fetch"
import type { paths } from "@/types/api"
import { createRepeatedDeletionMiddleware } from "./repeatedDeletion"

const TIMEOUT_MS = 20_000
// A snapshot or the register can take long to download on a poor connection.
const DOWNLOAD_TIMEOUT_MS = 60_000
const OUTAGE_STATUSES = [502, 503, 504]

export type ApiClient = Client<paths>

interface ApiClientOptions {
	token?: string
	onUnauthorized?: () => void
	onReachability?: (isReachable: boolean) => void
}

export function createApiClient(
	apiUrl: string,
	{ token, onUnauthorized, onReachability }: ApiClientOptions = {},
): ApiClient {
	async function sendRequest(request: Request): Promise<Response> {
		const timeoutMs = request.method === "GET" ? DOWNLOAD_TIMEOUT_MS : TIMEOUT_MS
		try {
			const response = await fetch(request, { signal: AbortSignal.timeout(timeoutMs) })
			onReachability?.(!OUTAGE_STATUSES.includes(response.status))
			if (response.status === 401) onUnauthorized?.()
			return response
		} catch (error) {
			onReachability?.(false)
			throw error
		}
	}

	const client = createClient<paths>({
		baseUrl: apiUrl,
		headers: token ? { Authorization: `Bearer ${token}` } : {},
		fetch: sendRequest,
	})
	client.use(createRepeatedDeletionMiddleware())
	return client
}
