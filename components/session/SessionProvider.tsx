import type { ReactNode } from "react"
import { SWRConfig, type SWRConfiguration } from "swr"
import { SessionContext } from "@/contexts/SessionContext"
import type { Session } from "@/services/session/session"
import { SessionEffects } from "./SessionEffects"

// Each session gets a cache of its own, so that nothing cached outlives it.
const SWR_CONFIG: SWRConfiguration = {
	provider: () => new Map(),
	revalidateOnFocus: false,
	revalidateOnReconnect: false,
}

interface SessionProviderProps {
	session: Session
	children: ReactNode
}

export function SessionProvider({ session, children }: SessionProviderProps) {
	return (
		<SessionContext key={session.userId} value={session}>
			<SWRConfig value={SWR_CONFIG}>
				<SessionEffects />
				{children}
			</SWRConfig>
		</SessionContext>
	)
}
