import { SyncBanner } from "@/components/sync/SyncBanner"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"

export function ConversationScreen() {
	return (
		<Screen header={<ScreenHeader />} banner={<SyncBanner />}>
			{null}
		</Screen>
	)
}
