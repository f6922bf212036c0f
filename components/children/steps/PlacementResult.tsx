import { StackActions, useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useEntity } from "@/hooks/useEntities"
import type { ChildWithPlacement } from "@/types/api"
import { PendingPlacementState } from "../placements/PendingPlacementState"

export function PlacementResult({ child, placement }: ChildWithPlacement) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	// The class may answer while this screen is open.
	const { status, schoolClass } = useEntity("placement", placement.id) ?? placement
	const names = { childName: child.firstName, className: schoolClass.label }

	function handleOpenClass() {
		navigation.dispatch(StackActions.replace("ClassList", { classId: schoolClass.id }))
	}

	return (
		<Screen
			background="surface"
			footer={
				<>
					{child.guardianIds.length === 1 && (
						<Button
							variant="tonal"
							icon="person-add"
							label={t("children.invite.title")}
							onPress={() => navigation.navigate("InviteGuardian", { childId: child.id })}
						/>
					)}
					<Button label={t("common.done")} onPress={navigation.goBack} />
				</>
			}
		>
			<ScrollContent>
				{status === "active" && (
					<EmptyState
						illustration="satchel"
						title={t("children.result.activeTitle", names)}
						message={t("children.result.activeMessage")}
					>
						<Button
							variant="text"
							label={t("children.result.openClass")}
							onPress={handleOpenClass}
						/>
					</EmptyState>
				)}
				{status === "pending" && (
					<PendingPlacementState childName={child.firstName} classLabel={schoolClass.label} />
				)}
				{status !== "active" && status !== "pending" && (
					<EmptyState illustration="locked" title={t("children.placement.rejectedTitle", names)} />
				)}
			</ScrollContent>
		</Screen>
	)
}
