import { i18n } from "@/lib/i18n"
import { showToast } from "@/lib/toast"
import type nb from "@/locales/nb.json"
import type { ErrorBody } from "@/types/api"

const NO_RESPONSE_STATUS = 0

export class ApiError extends Error {
	readonly code: string
	/** Technical descriptions by the name of the invalid field. */
	readonly fields: ErrorBody["fields"]

	constructor(
		readonly status: number,
		body: ErrorBody,
	) {
		super(body.message)
		this.name = "ApiError"
		this.code = body.code
		this.fields = body.fields
	}

	get isRetryable(): boolean {
		return [NO_RESPONSE_STATUS, 408, 429].includes(this.status) || this.status >= 500
	}
}

export function createNetworkError(cause: unknown): ApiError {
	const message = `The request got no complete response: ${String(cause)}`
	return new ApiError(NO_RESPONSE_STATUS, { code: "network", message, fields: {} })
}

function isTranslatedCode(code: string): code is keyof typeof nb.errors {
	return i18n.exists(`errors.${code}`)
}

/** Returns the text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
	const code = error instanceof ApiError && isTranslatedCode(error.code) ? error.code : "unknown"
	return i18n.t(`errors.${code}`)
}

export function showErrorToast(error: unknown): void {
	showToast(getErrorMessage(error), "error")
}
