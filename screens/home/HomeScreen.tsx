import { useTranslation } from "react-i18next"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"

export function HomeScreen() {
	const { t } = useTranslation()

	return (
		<Screen
			header={<ScreenHeader variant="large" title={t("tabs.home")} />}
			banner={<SyncBanner />}
		>
			{null}
		</Screen>
	)
}
