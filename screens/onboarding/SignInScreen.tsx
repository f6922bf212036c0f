import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { useSignIn } from "@/hooks/useSignIn"

export function SignInScreen() {
	const { t } = useTranslation()
	const { signIn, isSigningIn, errorMessage } = useSignIn()

	return (
		<Screen footer={<Button label={t("session.signIn")} loading={isSigningIn} onPress={signIn} />}>
			{errorMessage && <ErrorState message={errorMessage} onRetry={signIn} />}
		</Screen>
	)
}
