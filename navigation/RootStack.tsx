import { NavigationContainer, type LinkingOptions } from "@react-navigation/native"
import { useEffect, type ReactNode } from "react"
import { AppState } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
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
	const isMotionReduced = useReducedMotion()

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
			<Stack.Navigator
				screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
			>
				{children}
			</Stack.Navigator>
		</NavigationContainer>
	)
}
