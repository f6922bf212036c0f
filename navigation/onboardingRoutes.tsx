import { ProfileSetupScreen } from "@/screens/onboarding/ProfileSetupScreen"
import { SignInScreen } from "@/screens/onboarding/SignInScreen"
import { Stack } from "./stack"

export type OnboardingParamList = {
	SignIn: undefined
	ProfileSetup: undefined
}

export const signedOutRoutes = <Stack.Screen name="SignIn" component={SignInScreen} />

export const profileSetupRoutes = (
	<Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
)
