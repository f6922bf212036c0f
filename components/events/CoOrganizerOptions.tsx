import { useState } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { DividedList } from "@/components/ui/DividedList"
import { SearchField } from "@/components/ui/SearchField"
import { getFullName } from "@/helpers/names"
import { matchesSearch } from "@/helpers/search"
import type { Recipient } from "@/hooks/useRecipients"

interface CoOrganizerOptionsProps {
	candidates: Recipient[]
	selectedIds: string[]
	onToggle: (userId: string) => void
}

export function CoOrganizerOptions({ candidates, selectedIds, onToggle }: CoOrganizerOptionsProps) {
	const { t } = useTranslation()
	const [query, setQuery] = useState("")
	const matches = candidates.filter((person) =>
		matchesSearch(`${getFullName(person)} ${person.childNames}`, query),
	)

	return (
		<>
			<SearchField value={query} onChangeText={setQuery} />
			{matches.length === 0 && (
				<AppText color="muted" className="py-4">
					{t("events.editor.noCoOrganizers")}
				</AppText>
			)}
			<DividedList>
				{matches.map((person) => (
					<ChoiceRow
						key={person.id}
						role="checkbox"
						title={getFullName(person)}
						subtitle={person.summary}
						leading={<Avatar name={getFullName(person)} id={person.id} />}
						checked={selectedIds.includes(person.id)}
						onPress={() => onToggle(person.id)}
					/>
				))}
			</DividedList>
		</>
	)
}
