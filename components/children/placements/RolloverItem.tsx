import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { formatSchoolYear } from "@/helpers/placements"
import { useClassChangeDisclosure } from "@/hooks/useClassChangeDisclosure"
import { useMutation } from "@/hooks/useMutation"
import { showToast } from "@/lib/toast"
import { ActionItem } from "../ActionItem"
import type { PlacementItemProps } from "./types"

export function RolloverItem({ placement, child }: PlacementItemProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const disclosure = useClassChangeDisclosure(child)
	const { label, schoolId, schoolName, schoolYear, schoolKind } = placement.schoolClass
	const names = { childName: child.firstName, className: label }

	const confirmation = useMutation(
		(api) =>
			api.POST("/placements/{placement_id}/confirm", {
				params: { path: { placement_id: placement.id } },
			}),
		{
			onSuccess: ({ status }) => {
				if (status === "active") showToast(t("children.result.activeTitle", names), "success")
			},
		},
	)

	return (
		<ActionItem
			icon="school"
			tone={child.tone}
			title={t(`children.rollover.title.${schoolKind}`, names)}
			subtitle={`${schoolName} · ${formatSchoolYear(schoolYear)}`}
			description={disclosure}
			content={
				<Button
					small
					icon="checkmark"
					label={t("children.rollover.confirm", names)}
					loading={confirmation.isMutating}
					onPress={confirmation.mutate}
				/>
			}
		>
			<Button
				variant="secondary"
				small
				label={t(`children.change.class.${schoolKind}`)}
				onPress={() => navigation.navigate("ChangeClass", { childId: child.id, schoolId })}
			/>
			<Button
				variant="secondary"
				small
				label={t(`children.change.school.${schoolKind}`)}
				onPress={() => navigation.navigate("ChangeClass", { childId: child.id })}
			/>
		</ActionItem>
	)
}
