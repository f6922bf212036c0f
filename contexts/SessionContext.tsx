import { createContext, use } from "react"
import type { Session } from "@/services/session/session"
import { getSessionManager, type SessionManager } from "@/services/session/sessionManager"
import { useServices } from "./ServicesContext"

export const SessionContext = createContext<Session | null>(null)

export function useSession(): Session {
	const session = use(SessionContext)
	if (!session) throw new Error("useSession must be called inside SessionProvider.")
	return session
}

export function useSessionManager(): SessionManager {
	return getSessionManager(useServices())
}
