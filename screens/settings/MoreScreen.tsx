import { useTranslation } from "react-i18next"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Button } from "@/components/ui/Button"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { useSessionManager } from "@/contexts/SessionContext"

export function MoreScreen() {
	const { t } = useTranslation()
	const { signOut } = useSessionManager()

	return (
		<Screen
			header={<ScreenHeader variant="large" title={t("tabs.more")} />}
			banner={<SyncBanner />}
		>
			<Button variant="dangerText" label={t("session.signOut")} onPress={signOut} />
		</Screen>
	)
}
