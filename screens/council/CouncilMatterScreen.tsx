import { useTranslation } from "react-i18next"
import { CouncilFallback } from "@/components/council/CouncilFallback"
import { MatterDecisionCard } from "@/components/council/MatterDecisionCard"
import { MatterMenuButton } from "@/components/council/MatterMenuButton"
import { MatterStatusForm } from "@/components/council/MatterStatusForm"
import { MatterStatusTag } from "@/components/council/MatterStatusTag"
import { MissingMatterState } from "@/components/council/MissingMatterState"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { FormScreen } from "@/components/ui/FormScreen"
import { LinkedText } from "@/components/ui/LinkedText"
import { Notice } from "@/components/ui/Notice"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { formatMatterByline } from "@/helpers/council"
import { useCouncil } from "@/hooks/useCouncils"
import { useEntity } from "@/hooks/useEntities"
import type { RootScreenProps } from "@/types/navigation"

export function CouncilMatterScreen({ route }: RootScreenProps<"CouncilMatter">) {
	const { t } = useTranslation()
	const matter = useEntity("councilMatter", route.params.matterId)
	const council = useCouncil(matter?.schoolId)

	if (!matter || !council) {
		return (
			<CouncilFallback isReading={matter === undefined || council === undefined}>
				<MissingMatterState />
			</CouncilFallback>
		)
	}

	return (
		<FormScreen
			header={
				<ScreenHeader
					title={t("council.matter.title")}
					subtitle={council.schoolName}
					actions={<MatterMenuButton matter={matter} />}
				/>
			}
			banner={<SyncBanner />}
		>
			<Card className="gap-2">
				<MatterStatusTag status={matter.status} />
				<AppText role="heading" variant="title">
					{matter.title}
				</AppText>
				{!!matter.description && <LinkedText selectable text={matter.description} />}
				<AppText variant="caption" color="muted">
					{formatMatterByline(matter)}
				</AppText>
			</Card>
			<MatterDecisionCard matter={matter} />
			{!council.hasBoard && matter.status === "proposed" && (
				<Notice message={t("council.noBoard.notice")} />
			)}
			{matter.canChangeStatus && <MatterStatusForm key={matter.id} matter={matter} />}
		</FormScreen>
	)
}
