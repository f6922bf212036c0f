import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/ui/Avatar"
import { ChoiceSheet } from "@/components/ui/ChoiceSheet"
import { IconTile } from "@/components/ui/IconTile"
import { formatClassAndSchool } from "@/helpers/placements"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import type { OwnChild } from "@/hooks/useOwnChildren"

interface ChildFilterSheetProps {
	visible: boolean
	ownChildren: OwnChild[]
	selectedChildId: string | null
	onSelect: (childId: string | null) => void
	onClose: () => void
}

export function ChildFilterSheet({
	ownChildren,
	selectedChildId,
	...sheetProps
}: ChildFilterSheetProps) {
	const { t } = useTranslation()
	const classes = useActiveClasses() ?? []

	const allOption = {
		value: null,
		title: t("home.allChildren"),
		leading: <IconTile icon="people" round />,
	}
	const childOptions = ownChildren.map(({ id, firstName, classIds, tone }) => ({
		value: id,
		title: firstName,
		subtitle: classes
			.filter((schoolClass) => classIds.includes(schoolClass.id))
			.map(formatClassAndSchool)
			.join("\n"),
		leading: <Avatar name={firstName} tone={tone} />,
	}))

	return (
		<ChoiceSheet
			title={t("home.filterTitle")}
			options={[allOption, ...childOptions]}
			selectedValue={selectedChildId}
			{...sheetProps}
		/>
	)
}
