import { AuthRequest, makeRedirectUri } from "expo-auth-session"
import { i18n } from "@/lib/i18n"
import type { CodeExchange, Provider } from "@/types/api"

/** Runs the identity provider's login in the system browser. Returns null if it is closed. */
export async function requestAuthorization(
	apiUrl: string,
	provider?: Provider,
): Promise<CodeExchange | null> {
	const request = new AuthRequest({
		clientId: "ransel",
		redirectUri: makeRedirectUri({ native: "ransel://auth", path: "auth" }),
		extraParams: { ui_locales: i18n.language, ...(provider && { provider }) },
	})
	const result = await request.promptAsync(
		{ authorizationEndpoint: `${apiUrl}/auth/authorize` },
		// Otherwise the provider's cookie could sign the next user of this iPhone in as this one.
		{ preferEphemeralSession: true },
	)

	if (result.type === "success" && result.params.code && request.codeVerifier) {
		return { code: result.params.code, codeVerifier: request.codeVerifier }
	}
	// `access_denied` is an error too, because BankID reports most failures with it.
	if (result.type === "error") {
		throw new Error(`Authorization failed with error=${result.error?.code}.`)
	}
	return null
}
