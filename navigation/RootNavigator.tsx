import { useEffect } from "react"
import { SessionProvider } from "@/components/session/SessionProvider"
import { useServices } from "@/contexts/ServicesContext"
import { useSessionManager } from "@/contexts/SessionContext"
import { useStore } from "@/hooks/useStore"
import { subscribeToInviteLinks } from "./inviteLinks"
import { signedOutRoutes } from "./onboardingRoutes"
import { RootStack } from "./RootStack"
import { SignedInNavigator } from "./SignedInNavigator"

export function RootNavigator() {
	const session = useStore(useSessionManager().session)
	const { secureStorage } = useServices()
	useEffect(() => subscribeToInviteLinks(secureStorage), [secureStorage])

	if (session === undefined) return null
	if (session === null) return <RootStack>{signedOutRoutes}</RootStack>
	return (
		<SessionProvider session={session}>
			<SignedInNavigator />
		</SessionProvider>
	)
}
