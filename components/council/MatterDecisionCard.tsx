import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Card } from "@/components/ui/Card"
import type { IconName } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { LinkedText } from "@/components/ui/LinkedText"
import { ListItem } from "@/components/ui/ListItem"
import { getStatusDate, MATTER_STATUS_TONES } from "@/helpers/council"
import { formatDayMonth } from "@/helpers/dates"
import type { CouncilMatterEntity, MatterStatus } from "@/types/api"

const STATUS_ICONS: Record<MatterStatus, IconName> = {
	proposed: "hourglass",
	active: "construct",
	closed: "checkmark-circle",
}

interface MatterDecisionCardProps {
	matter: CouncilMatterEntity
}

export function MatterDecisionCard({ matter }: MatterDecisionCardProps) {
	const { t } = useTranslation()
	const { status, decision } = matter
	const decisionTitle =
		status === "closed" ? t("council.matter.decision") : t("council.matter.note")

	return (
		<Card className="gap-3">
			<View className="-my-3">
				<ListItem
					title={decision ? decisionTitle : t(`council.matter.progress.${status}`)}
					subtitle={t(`council.matter.statusDate.${status}`, {
						date: formatDayMonth(getStatusDate(matter)),
					})}
					leading={<IconTile icon={STATUS_ICONS[status]} tone={MATTER_STATUS_TONES[status]} />}
				/>
			</View>
			{!!decision && <LinkedText selectable text={decision} />}
		</Card>
	)
}
