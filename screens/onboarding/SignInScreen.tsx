import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { SignInLinks } from "@/components/onboarding/SignInLinks"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Logo } from "@/components/ui/Logo"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSessionManager } from "@/contexts/SessionContext"
import { useRestoredLanguage } from "@/hooks/useRestoredLanguage"
import { useSignIn } from "@/hooks/useSignIn"
import { setLanguage, type LanguageCode } from "@/lib/i18n"

const COMPACT_WINDOW_HEIGHT = 700

export function SignInScreen() {
	const { t } = useTranslation()
	const { height } = useWindowDimensions()
	const manager = useSessionManager()
	const { signIn, isSigningIn, errorMessage } = useSignIn()
	const isLanguageRestored = useRestoredLanguage()
	const [selectedLanguage, setSelectedLanguage] = useState<LanguageCode | null>(null)

	function handleLanguageSelect(code: LanguageCode) {
		setSelectedLanguage(code)
		void setLanguage(code)
	}

	async function handleSignIn() {
		await signIn()
		// Otherwise an existing account's language would replace the one just selected.
		if (selectedLanguage) {
			const changes = { locale: selectedLanguage }
			await manager.session.getValue()?.queue.enqueueWrite({ kind: "preferences", changes })
		}
	}

	return (
		<Screen background="surface">
			{isLanguageRestored && (
				<ScrollContent>
					<View className="grow items-center justify-center gap-2">
						<Logo size={height < COMPACT_WINDOW_HEIGHT ? 130 : 240} />
						<AppText className="max-w-xs text-center">{t("session.tagline")}</AppText>
					</View>
					<View className="gap-3 px-2">
						{!!errorMessage && <Notice tone="danger" icon="alert-circle" message={errorMessage} />}
						<Button
							label={errorMessage ? t("common.retry") : t("session.signIn")}
							icon={errorMessage ? "refresh" : "lock-closed"}
							loading={isSigningIn}
							onPress={handleSignIn}
						/>
						<AppText variant="caption" color="muted" className="text-center">
							{t("session.privacyHint")}
						</AppText>
					</View>
					<SignInLinks onLanguageSelect={handleLanguageSelect} />
				</ScrollContent>
			)}
		</Screen>
	)
}
