import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"

interface CouncilFallbackProps {
	isReading: boolean
	headerVariant?: "back" | "close"
	/** Replaces the message that the user has no access to the council. */
	children?: ReactNode
}

/** The whole screen, while its council or matter is being read or is missing. */
export function CouncilFallback({ isReading, headerVariant, children }: CouncilFallbackProps) {
	const { t } = useTranslation()
	const { refresh } = useSession()

	return (
		<Screen
			header={<ScreenHeader variant={headerVariant} title={t("council.title")} />}
			banner={<SyncBanner />}
		>
			<ScrollContent onRefresh={refresh}>
				<FirstLoadFallback isReading={isReading} skeleton="cards">
					{children ?? (
						<EmptyState
							illustration="locked"
							title={t("council.missingTitle")}
							message={t("council.missingMessage")}
						/>
					)}
				</FirstLoadFallback>
			</ScrollContent>
		</Screen>
	)
}
