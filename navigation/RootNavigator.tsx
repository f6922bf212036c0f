import { useEffect } from "react"
import { SessionProvider } from "@/components/session/SessionProvider"
import { useServices } from "@/contexts/ServicesContext"
import { useSessionManager } from "@/contexts/SessionContext"
import { useStore } from "@/hooks/useStore"
import { clearDeviceData } from "@/services/session/deviceCleanup"
import { subscribeToInviteLinks } from "./inviteLinks"
import { signedOutRoutes } from "./onboardingRoutes"
import { RootStack } from "./RootStack"
import { SignedInNavigator } from "./SignedInNavigator"

export function RootNavigator() {
	const session = useStore(useSessionManager().session)
	const services = useServices()

	useEffect(() => subscribeToInviteLinks(services.secureStorage), [services])

	useEffect(() => {
		// When a background task ends the session on Android, expo-image cannot clear its cache.
		if (session === null) void clearDeviceData(services)
	}, [session, services])

	if (session === undefined) return null
	if (session === null) return <RootStack>{signedOutRoutes}</RootStack>
	return (
		<SessionProvider session={session}>
			<SignedInNavigator />
		</SessionProvider>
	)
}
