import { useEffect, useState } from "react"
import { useProfile } from "@/hooks/useProfile"
import { announcementRoutes } from "./announcementRoutes"
import { childRoutes } from "./childRoutes"
import { classRoutes } from "./classRoutes"
import { conversationRoutes } from "./conversationRoutes"
import { councilRoutes } from "./councilRoutes"
import { eventRoutes } from "./eventRoutes"
import { friendGroupRoutes } from "./friendGroupRoutes"
import { linking } from "./linking"
import { MainTabs } from "./MainTabs"
import { notificationRoutes } from "./notificationRoutes"
import { profileSetupRoutes } from "./onboardingRoutes"
import { photoRoutes } from "./photoRoutes"
import { RootStack } from "./RootStack"
import { settingsRoutes } from "./settingsRoutes"
import { navigationRef, Stack } from "./stack"

export function SignedInNavigator() {
	const { isProfileComplete } = useProfile()
	const [isNewUser] = useState(!isProfileComplete)

	useEffect(() => {
		if (isNewUser && isProfileComplete) {
			navigationRef.reset({
				index: 1,
				routes: [{ name: "Tabs" }, { name: "AddChild", params: { isOnboarding: true } }],
			})
		}
	}, [isNewUser, isProfileComplete])

	if (!isProfileComplete) return <RootStack linking={linking}>{profileSetupRoutes}</RootStack>

	return (
		<RootStack linking={linking}>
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
