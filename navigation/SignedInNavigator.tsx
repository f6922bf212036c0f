import { clearInitialURL } from "expo-linking"
import { useEffect, useState } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { useProfile } from "@/hooks/useProfile"
import { subscribeToLinks } from "@/services/device/links"
import { announcementRoutes } from "./announcementRoutes"
import { childRoutes } from "./childRoutes"
import { classRoutes } from "./classRoutes"
import { conversationRoutes } from "./conversationRoutes"
import { councilRoutes } from "./councilRoutes"
import { eventRoutes } from "./eventRoutes"
import { friendGroupRoutes } from "./friendGroupRoutes"
import { consumeInviteCode, pendingInviteCode } from "./inviteLinks"
import { linking } from "./linking"
import { MainTabs } from "./MainTabs"
import { notificationRoutes } from "./notificationRoutes"
import { profileSetupRoutes } from "./onboardingRoutes"
import { photoRoutes } from "./photoRoutes"
import { RootStack } from "./RootStack"
import { settingsRoutes } from "./settingsRoutes"
import { navigationRef, Stack } from "./stack"

function openFirstScreen(code: string | null, isNewUser: boolean): void {
	if (!code && !isNewUser) return
	const route = code
		? { name: "JoinClass", params: { code } }
		: { name: "AddChild", params: { isOnboarding: true } }
	navigationRef.reset({ index: 1, routes: [{ name: "Tabs" }, route] })
}

function openInvite(code: string | null): void {
	if (code) navigationRef.navigate("JoinClass", { code })
}

export function SignedInNavigator() {
	const { isProfileComplete } = useProfile()
	const { secureStorage } = useServices()
	const [isNewUser] = useState(!isProfileComplete)
	const [isReady, setIsReady] = useState(false)
	const stackProps = { linking, onReady: () => setIsReady(true) }

	useEffect(() => {
		if (!isReady || !isProfileComplete) return
		openFirstScreen(consumeInviteCode(secureStorage), isNewUser)
		return pendingInviteCode.subscribe(() => openInvite(consumeInviteCode(secureStorage)))
	}, [isNewUser, isProfileComplete, isReady, secureStorage])

	useEffect(() => {
		// The native module keeps the last link, which the next navigator would open again.
		if (isReady) return subscribeToLinks(clearInitialURL)
	}, [isReady])

	if (!isProfileComplete) return <RootStack {...stackProps}>{profileSetupRoutes}</RootStack>

	return (
		<RootStack {...stackProps}>
			<Stack.Screen name="Tabs" component={MainTabs} />
			{eventRoutes}
			{announcementRoutes}
			{photoRoutes}
			{conversationRoutes}
			{notificationRoutes}
			{classRoutes}
			{childRoutes}
			{friendGroupRoutes}
			{councilRoutes}
			{settingsRoutes}
		</RootStack>
	)
}
