import { ProfileSetupScreen } from "@/screens/onboarding/ProfileSetupScreen"
import { SignInScreen } from "@/screens/onboarding/SignInScreen"
import { legalRoute } from "./settingsRoutes"
import { Stack } from "./stack"

export type OnboardingParamList = {
	SignIn: undefined
	ProfileSetup: undefined
}

export const signedOutRoutes = (
	<Stack.Group>
		<Stack.Screen name="SignIn" component={SignInScreen} />
		{legalRoute}
	</Stack.Group>
)

export const profileSetupRoutes = (
	<Stack.Group navigationKey="profileSetup">
		<Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
		{legalRoute}
	</Stack.Group>
)
