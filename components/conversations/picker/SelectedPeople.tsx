import { without } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { getFirstName, getFullName } from "@/helpers/names"
import type { Person } from "@/types/api"

interface SelectedPeopleProps {
	selection: Person[]
	onChange: (selection: Person[]) => void
}

export function SelectedPeople({ selection, onChange }: SelectedPeopleProps) {
	const { t } = useTranslation()
	if (selection.length === 0) return null

	return (
		<ChipRow>
			{selection.map((person) => (
				<Chip
					key={person.id}
					icon="close"
					label={getFirstName(person)}
					aria-label={t("conversations.picker.deselect", { name: getFullName(person) })}
					onPress={() => onChange(without(selection, person))}
				/>
			))}
		</ChipRow>
	)
}
