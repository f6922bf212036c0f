import Constants from "expo-constants"

const DEFAULT_API_PORT = 8000

declare global {
	/** Set by Playwright, so that one export works with a server on any port. */
	var testApiUrl: string | undefined
}

/** Defaults to the dev server on the machine that serves the bundle. */
export function getDevApiUrl(): string {
	const hostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost"
	return (
		globalThis.testApiUrl ??
		process.env.EXPO_PUBLIC_API_URL ??
		`http://${hostname}:${DEFAULT_API_PORT}`
	)
}
