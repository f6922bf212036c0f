import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { formatClassAndSchool } from "@/helpers/placements"
import { ActionItem } from "../ActionItem"
import type { PlacementItemProps } from "./types"

export function NewSchoolItem({ placement, child }: PlacementItemProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return (
		<ActionItem
			icon="school"
			tone={child.tone}
			title={t("children.rollover.newSchoolTitle", { childName: child.firstName })}
			subtitle={t("children.rollover.lastYear", {
				className: formatClassAndSchool(placement.schoolClass),
			})}
		>
			<Button
				small
				label={t("children.rollover.pickSchool")}
				onPress={() => navigation.navigate("ChangeClass", { childId: child.id })}
			/>
		</ActionItem>
	)
}
