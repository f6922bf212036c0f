import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { DividedList } from "@/components/ui/DividedList"
import { formatClassAndSchool, formatSchoolYear } from "@/helpers/placements"
import type { ClassChoice } from "@/hooks/useClassChoices"
import { ClassChoiceTile } from "./ClassChoiceTile"

interface ClassSwitcherSheetProps {
	visible: boolean
	choices: ClassChoice[]
	selectedClassId: string | undefined
	onSelect: (classId: string) => void
	onClose: () => void
}

export function ClassSwitcherSheet({
	choices,
	selectedClassId,
	onSelect,
	...sheetProps
}: ClassSwitcherSheetProps) {
	const { t } = useTranslation()

	return (
		<BottomSheet title={t("classList.switcher.title")} {...sheetProps}>
			<DividedList>
				{choices.map((choice) => (
					<ChoiceRow
						key={choice.schoolClass.id}
						title={formatClassAndSchool(choice.schoolClass)}
						subtitle={t(`classList.switcher.${choice.status}`, {
							schoolYear: formatSchoolYear(choice.schoolClass.schoolYear),
						})}
						leading={<ClassChoiceTile choice={choice} />}
						checked={choice.schoolClass.id === selectedClassId}
						onPress={() => onSelect(choice.schoolClass.id)}
					/>
				))}
			</DividedList>
		</BottomSheet>
	)
}
