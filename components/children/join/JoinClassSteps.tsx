import { StackActions, useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { Button } from "@/components/ui/Button"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { buildClassChoice } from "@/helpers/classChoice"
import { getPlacementState } from "@/helpers/placements"
import { useEntities } from "@/hooks/useEntities"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import { useSyncStatus } from "@/hooks/useSyncStatus"
import { ChildRow } from "../ChildRow"
import { ExistingPlacementState } from "./ExistingPlacementState"
import { InvitedClassCard, type InvitedClassProps } from "./InvitedClassCard"
import { NewChildStep } from "./NewChildStep"

/** Offers the user's existing children first, so that an invite does not duplicate one. */
export function JoinClassSteps({ schoolClass }: InvitedClassProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { isFirstLoad } = useSyncStatus()
	const children = useOwnChildren()
	const placements = useEntities("placement")
	const [isAddingChild, setIsAddingChild] = useState(false)

	if (isAddingChild) return <NewChildStep schoolClass={schoolClass} />
	// Stored in state, because the step must stay open once it has added the first child.
	if (!isFirstLoad && children?.length === 0) setIsAddingChild(true)

	const openPlacements = (placements ?? [])
		.filter(({ classId }) => classId === schoolClass.id)
		.filter((candidate) => ["active", "pending"].includes(getPlacementState(candidate)))
	const [placement] = openPlacements
	const placedChild = children?.find(({ id }) => id === placement?.childId)
	const unplacedChildren = (children ?? []).filter(({ id }) =>
		openPlacements.every(({ childId }) => childId !== id),
	)

	function handleChildSelect(childId: string) {
		const params = {
			childId,
			schoolId: schoolClass.schoolId,
			choice: buildClassChoice(schoolClass),
		}
		navigation.dispatch(StackActions.replace("ChangeClass", params))
	}

	return (
		<Screen
			header={
				<ScreenHeader title={t("classInvite.join.classTitle", { className: schoolClass.label })} />
			}
			footer={
				<Button
					variant="tonal"
					icon="add"
					label={t("children.received.addAnother")}
					onPress={() => setIsAddingChild(true)}
				/>
			}
		>
			<ScrollContent>
				<FirstLoadFallback isReading={!children || !placements}>
					{placement && placedChild && (
						<ExistingPlacementState child={placedChild} placement={placement} />
					)}
					{unplacedChildren.length > 0 && (
						<>
							{!placedChild && <InvitedClassCard schoolClass={schoolClass} />}
							<SectionTitle title={t("classInvite.join.chooseChild")} />
							<ListCard>
								{unplacedChildren.map((child) => (
									<ChildRow
										key={child.id}
										child={child}
										placements={placements?.filter(({ childId }) => childId === child.id) ?? []}
										onPress={() => handleChildSelect(child.id)}
									/>
								))}
							</ListCard>
						</>
					)}
				</FirstLoadFallback>
			</ScrollContent>
		</Screen>
	)
}
