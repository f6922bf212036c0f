import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SignInLinks } from "@/components/onboarding/SignInLinks"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Logo } from "@/components/ui/Logo"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useCompactLayout } from "@/hooks/useCompactLayout"
import { useSignIn } from "@/hooks/useSignIn"
import { useSignInLanguage } from "@/hooks/useSignInLanguage"

export function SignInScreen() {
	const { t } = useTranslation()
	const { isNarrow, isShort } = useCompactLayout()
	const { signIn, isSigningIn, errorMessage } = useSignIn()
	const { isRestored, selectLanguage } = useSignInLanguage()

	const buttonIcon = errorMessage ? "refresh" : "lock-closed"

	return (
		<Screen background="surface">
			{isRestored && (
				<ScrollContent>
					<View className="grow items-center justify-center gap-2">
						<Logo size={isShort ? 130 : 240} />
						<AppText className="max-w-xs text-center">{t("session.tagline")}</AppText>
					</View>
					<View className={clsx("gap-3", !isNarrow && "px-2")}>
						{!!errorMessage && <Notice tone="danger" icon="alert-circle" message={errorMessage} />}
						<Button
							label={errorMessage ? t("common.retry") : t("session.signIn")}
							icon={isNarrow ? undefined : buttonIcon}
							loading={isSigningIn}
							onPress={signIn}
						/>
						<AppText variant="caption" color="muted" className="text-center">
							{t("session.privacyHint")}
						</AppText>
					</View>
					<SignInLinks onLanguageSelect={selectLanguage} />
				</ScrollContent>
			)}
		</Screen>
	)
}
