import { useState } from "react"
import { useTranslation } from "react-i18next"
import { FriendGroupForm } from "@/components/friendGroups/FriendGroupForm"
import { MissingRoundState } from "@/components/friendGroups/MissingRoundState"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { EmptyState } from "@/components/ui/EmptyState"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { MIN_FRIEND_GROUP_SIZE, type FriendGroupDraft } from "@/helpers/friendGroups"
import { formatClassAndSchool } from "@/helpers/placements"
import { useEntity } from "@/hooks/useEntities"
import { useRoster } from "@/hooks/useRoster"
import { useDraft } from "@/hooks/useStoredValue"
import type { FriendGroupRoundEntity } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function FriendGroupEditorScreen({
	navigation,
	route,
}: RootScreenProps<"FriendGroupEditor">) {
	const { t } = useTranslation()
	const { classId, roundId } = route.params
	const schoolClass = useEntity("class", classId)
	const round = useEntity("friendGroupRound", roundId)
	const roster = useRoster(classId)
	const [draft, setDraft] = useDraft<FriendGroupDraft>(`friendGroups:${roundId ?? classId}`)
	const [discardCount, setDiscardCount] = useState(0)

	const classChildren = roster?.map(({ child }) => child).filter(({ hidden }) => !hidden) ?? []
	const isReading =
		schoolClass === undefined || round === undefined || draft === undefined || !roster
	const isMissing = !schoolClass || schoolClass.isReadOnly || (!!roundId && !round)
	const header = (
		<ScreenHeader
			variant="close"
			title={roundId ? t("friendGroups.edit") : t("friendGroups.create")}
			subtitle={schoolClass ? formatClassAndSchool(schoolClass) : undefined}
		/>
	)

	function handleSaved(savedRound: FriendGroupRoundEntity) {
		setDraft(null)
		if (navigation.isFocused())
			navigation.popTo("FriendGroups", { classId, roundId: savedRound.id })
	}

	function handleDiscard() {
		setDraft(null)
		setDiscardCount(discardCount + 1)
	}

	if (isReading || isMissing || classChildren.length < MIN_FRIEND_GROUP_SIZE) {
		return (
			<FormScreen header={header}>
				<FirstLoadFallback isReading={isReading} skeleton="cards">
					{isMissing ? (
						<MissingRoundState />
					) : (
						<EmptyState
							illustration="friends"
							title={t("friendGroups.editor.tooFewTitle")}
							message={t("friendGroups.editor.tooFewMessage")}
						/>
					)}
				</FirstLoadFallback>
			</FormScreen>
		)
	}

	return (
		<FriendGroupForm
			key={discardCount}
			header={header}
			schoolClass={schoolClass}
			classChildren={classChildren}
			round={round}
			draft={draft}
			onDraftChange={setDraft}
			onDiscard={handleDiscard}
			onSaved={handleSaved}
		/>
	)
}
