import { useEffect } from "react"
import { SessionProvider } from "@/components/session/SessionProvider"
import { useSessionManager } from "@/contexts/SessionContext"
import { useStore } from "@/hooks/useStore"
import { subscribeToInviteLinks } from "./inviteLinks"
import { signedOutRoutes } from "./onboardingRoutes"
import { RootStack } from "./RootStack"
import { SignedInNavigator } from "./SignedInNavigator"

export function RootNavigator() {
	const session = useStore(useSessionManager().session)
	useEffect(() => subscribeToInviteLinks(), [])

	if (session === undefined) return null
	if (session === null) return <RootStack>{signedOutRoutes}</RootStack>
	return (
		<SessionProvider session={session}>
			<SignedInNavigator />
		</SessionProvider>
	)
}
