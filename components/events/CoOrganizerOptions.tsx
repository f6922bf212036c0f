import { useState } from "react"
import { useTranslation } from "react-i18next"
import { RecipientRow } from "@/components/conversations/picker/RecipientRow"
import { AppText } from "@/components/ui/AppText"
import { DividedList } from "@/components/ui/DividedList"
import { SearchField } from "@/components/ui/SearchField"
import { matchesRecipient, type Recipient } from "@/helpers/recipients"

interface CoOrganizerOptionsProps {
	candidates: Recipient[]
	selectedIds: string[]
	onToggle: (userId: string) => void
}

export function CoOrganizerOptions({ candidates, selectedIds, onToggle }: CoOrganizerOptionsProps) {
	const { t } = useTranslation()
	const [query, setQuery] = useState("")
	const matches = candidates.filter((person) => matchesRecipient(person, query))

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
					<RecipientRow
						key={person.id}
						recipient={person}
						checked={selectedIds.includes(person.id)}
						onPress={() => onToggle(person.id)}
					/>
				))}
			</DividedList>
		</>
	)
}
