import type { LegalDocument } from "@/helpers/legal"
import { AboutScreen } from "@/screens/settings/AboutScreen"
import { AccountScreen } from "@/screens/settings/AccountScreen"
import { DeleteAccountScreen } from "@/screens/settings/DeleteAccountScreen"
import { FeedbackScreen } from "@/screens/settings/FeedbackScreen"
import { LegalScreen } from "@/screens/settings/LegalScreen"
import { PrivacySettingsScreen } from "@/screens/settings/PrivacySettingsScreen"
import { ProfileScreen } from "@/screens/settings/ProfileScreen"
import { Stack } from "./stack"

export type SettingsParamList = {
	About: undefined
	Account: undefined
	DeleteAccount: undefined
	Feedback: undefined
	Legal: { document: LegalDocument }
	PrivacySettings: undefined
	Profile: undefined
}

export const legalRoute = <Stack.Screen name="Legal" component={LegalScreen} />

export const settingsRoutes = (
	<Stack.Group>
		<Stack.Screen name="About" component={AboutScreen} />
		<Stack.Screen name="Account" component={AccountScreen} />
		<Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
		<Stack.Screen name="PrivacySettings" component={PrivacySettingsScreen} />
		{legalRoute}
		<Stack.Group screenOptions={{ presentation: "modal" }}>
			<Stack.Screen name="Feedback" component={FeedbackScreen} />
			<Stack.Screen name="Profile" component={ProfileScreen} />
		</Stack.Group>
	</Stack.Group>
)
