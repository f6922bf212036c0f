import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useEntities } from "@/hooks/useEntities"
import { useOwnChildren, type OwnChild } from "@/hooks/useOwnChildren"
import type { PlacementEntity } from "@/types/api"

interface OwnChildLoaderProps {
	childId: string
	children: (child: OwnChild, placements: PlacementEntity[]) => ReactNode
}

/** Renders a screen about one of the user's children, or its loading or missing state. */
export function OwnChildLoader({ childId, children: renderScreen }: OwnChildLoaderProps) {
	const { t } = useTranslation()
	const ownChildren = useOwnChildren()
	const placements = useEntities("placement", childId)
	const child = ownChildren?.find(({ id }) => id === childId)
	if (child && placements) return renderScreen(child, placements)

	return (
		<Screen header={<ScreenHeader />}>
			<ScrollContent>
				<FirstLoadFallback isReading={!ownChildren || !placements}>
					<EmptyState
						illustration="locked"
						title={t("children.missingTitle")}
						message={t("children.missingMessage")}
					/>
				</FirstLoadFallback>
			</ScrollContent>
		</Screen>
	)
}
