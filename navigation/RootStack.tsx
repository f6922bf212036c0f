import { NavigationContainer, type LinkingOptions } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useNavigationTheme } from "@/hooks/useNavigationTheme"
import type { RootStackParamList } from "@/types/navigation"
import { navigationRef, Stack } from "./stack"

interface RootStackProps {
	linking?: LinkingOptions<RootStackParamList>
	children: ReactNode
}

export function RootStack({ linking, children }: RootStackProps) {
	const theme = useNavigationTheme()

	return (
		<NavigationContainer
			ref={navigationRef}
			theme={theme}
			linking={linking}
			documentTitle={{ enabled: false }}
		>
			<Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
		</NavigationContainer>
	)
}
