import { useNavigation } from "@react-navigation/native"
import { partition } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { Notice } from "@/components/ui/Notice"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { formatDayMonth } from "@/helpers/dates"
import { formatChildNames, listUnassignedIds } from "@/helpers/friendGroups"
import { getFullName } from "@/helpers/names"
import { getToneByIndex } from "@/helpers/theme"
import type { ChildEntity, FriendGroupRoundEntity } from "@/types/api"
import { OwnGroupCard } from "./OwnGroupCard"

interface RoundContentProps {
	round: FriendGroupRoundEntity
	classChildren: ChildEntity[]
	isLatest: boolean
}

export function RoundContent({ round, classChildren, isLatest }: RoundContentProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const [ownGroups, otherGroups] = partition(
		round.groups.filter(({ childIds }) => childIds.length > 0),
		({ conversationId }) => conversationId !== null,
	)
	// Only the family and those who can add the child are told that it has no group.
	const unassignedIds = listUnassignedIds(
		classChildren.filter(({ isOwn, hidden }) => !hidden && (isOwn || round.canEdit)),
		round.groups.map(({ childIds }) => childIds),
	)
	const editAction = {
		label: t("friendGroups.edit"),
		onPress: () =>
			navigation.navigate("FriendGroupEditor", { classId: round.classId, roundId: round.id }),
	}

	return (
		<>
			{!isLatest && <Notice icon="time" message={t("friendGroups.earlierRound")} />}
			{isLatest && classChildren.some(({ hidden }) => hidden) && (
				<Notice icon="eye-off" message={t("friendGroups.hiddenChild")} />
			)}
			{isLatest && unassignedIds.length > 0 && (
				<Notice
					tone="warning"
					message={t(round.canEdit ? "friendGroups.unassigned" : "friendGroups.ownUnassigned", {
						names: formatChildNames(classChildren, unassignedIds),
					})}
					action={round.canEdit ? editAction : undefined}
				/>
			)}
			{ownGroups.map((group) => (
				<OwnGroupCard key={group.id} group={group} classChildren={classChildren} />
			))}
			{otherGroups.length > 0 && (
				<>
					{ownGroups.length > 0 && <SectionTitle title={t("friendGroups.otherGroups")} />}
					<ListCard>
						{otherGroups.map(({ id, number, childIds }) => (
							<ListItem
								key={id}
								title={t("friendGroups.name", { number })}
								subtitle={formatChildNames(classChildren, childIds)}
								leading={<Avatar square name={String(number)} tone={getToneByIndex(number)} />}
							/>
						))}
					</ListCard>
				</>
			)}
			<AppText variant="caption" color="muted" className="px-4 text-center">
				{t("friendGroups.byline", {
					date: formatDayMonth(round.createdAt),
					name: getFullName(round.creator),
				})}
			</AppText>
		</>
	)
}
