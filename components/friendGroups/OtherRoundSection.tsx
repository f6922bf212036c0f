import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { formatDayMonth } from "@/helpers/dates"
import { getFullName } from "@/helpers/names"
import type { FriendGroupRoundEntity } from "@/types/api"

interface OtherRoundSectionProps {
	rounds: FriendGroupRoundEntity[]
	onSelect: (roundId: string) => void
}

export function OtherRoundSection({ rounds, onSelect }: OtherRoundSectionProps) {
	const { t } = useTranslation()
	if (rounds.length === 0) return null

	return (
		<>
			<SectionTitle title={t("friendGroups.otherRounds")} />
			<ListCard>
				{rounds.map(({ id, createdAt, creator }) => (
					<ListItem
						key={id}
						title={t("friendGroups.roundTitle", { date: formatDayMonth(createdAt) })}
						subtitle={getFullName(creator)}
						onPress={() => onSelect(id)}
					/>
				))}
			</ListCard>
		</>
	)
}
