import { NavigationContainer, type LinkingOptions } from "@react-navigation/native"
import { useEffect, type ReactNode } from "react"
import { AppState } from "react-native"
import { useNavigationTheme } from "@/hooks/useNavigationTheme"
import type { RootStackParamList } from "@/types/navigation"
import { navigationRef, Stack } from "./stack"
import { updateVisibleTarget } from "./visibleTarget"

interface RootStackProps {
	linking?: LinkingOptions<RootStackParamList>
	onReady?: () => void
	children: ReactNode
}

export function RootStack({ linking, onReady, children }: RootStackProps) {
	const theme = useNavigationTheme()

	useEffect(() => {
		const subscription = AppState.addEventListener("change", updateVisibleTarget)
		return () => {
			subscription.remove()
			updateVisibleTarget()
		}
	}, [])

	return (
		<NavigationContainer
			ref={navigationRef}
			theme={theme}
			linking={linking}
			onReady={() => {
				updateVisibleTarget()
				onReady?.()
			}}
			onStateChange={updateVisibleTarget}
			documentTitle={{ enabled: false }}
		>
			<Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
		</NavigationContainer>
	)
}
