import { AuthRequest, makeRedirectUri, type AuthSessionResult } from "expo-auth-session"
import { i18n } from "@/lib/i18n"
import type { CodeExchange, Provider } from "@/types/api"
import type { AppServices } from "@/types/services"

const STORAGE_KEY = "pendingSignIn"

type PendingSignIn = Pick<AuthRequest, "state" | "codeVerifier">

function createRequest({ provider, state }: { provider?: Provider; state?: string }): AuthRequest {
	return new AuthRequest({
		clientId: "ransel",
		redirectUri: makeRedirectUri({ native: "ransel://auth", path: "auth" }),
		state,
		extraParams: { ui_locales: i18n.language, ...(provider && { provider }) },
	})
}

function parseResult(result: AuthSessionResult, codeVerifier?: string): CodeExchange | null {
	if (result.type === "success" && result.params.code && codeVerifier) {
		return { code: result.params.code, codeVerifier }
	}
	// `access_denied` is an error too, because BankID reports most failures with it.
	if (result.type === "error") {
		throw new Error(`Authorization failed with error=${result.error?.code}.`)
	}
	return null
}

function openLoginPage(request: AuthRequest, apiUrl: string): Promise<AuthSessionResult> {
	return request.promptAsync(
		{ authorizationEndpoint: `${apiUrl}/auth/authorize` },
		// Otherwise the provider's cookie could sign the next user of this iPhone in as this one.
		{ preferEphemeralSession: true },
	)
}

/** Runs the login of `provider` in the system browser. Returns null if it is closed. */
export async function authorizeProvider(
	apiUrl: string,
	provider: Provider,
): Promise<CodeExchange | null> {
	const request = createRequest({ provider })
	return parseResult(await openLoginPage(request, apiUrl), request.codeVerifier)
}

/** Runs the login in the system browser. Returns null if it ends without a redirect. */
export async function authorizeSignIn({
	apiUrl,
	secureStorage,
}: AppServices): Promise<CodeExchange | null> {
	const request = createRequest({})
	// Generates `codeVerifier`.
	await request.getAuthRequestConfigAsync()
	const pendingSignIn: PendingSignIn = { state: request.state, codeVerifier: request.codeVerifier }
	await secureStorage.setItem(STORAGE_KEY, JSON.stringify(pendingSignIn))

	const result = await openLoginPage(request, apiUrl)
	// Android also reports "dismiss" when the user switches to the app with the login still open.
	if (result.type !== "dismiss") await secureStorage.deleteItem(STORAGE_KEY)
	return parseResult(result, request.codeVerifier)
}

/**
 * Continues an `authorizeSignIn` whose redirect `url` came after the call or the app's process had
 * ended. Returns null for any other link.
 */
export async function resumeSignIn(
	{ secureStorage }: AppServices,
	url: string,
): Promise<CodeExchange | null> {
	const json = await secureStorage.getItem(STORAGE_KEY)
	if (!json) return null

	const { state, codeVerifier }: PendingSignIn = JSON.parse(json)
	if (new URL(url).searchParams.get("state") !== state) return null
	await secureStorage.deleteItem(STORAGE_KEY)
	return parseResult(createRequest({ state }).parseReturnUrl(url), codeVerifier)
}
