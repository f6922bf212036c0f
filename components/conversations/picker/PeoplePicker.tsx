import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { EmptyState } from "@/components/ui/EmptyState"
import { FilterChips } from "@/components/ui/FilterChips"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SearchField } from "@/components/ui/SearchField"
import { matchesRecipient } from "@/helpers/recipients"
import { useIsTextLarge } from "@/hooks/useIsTextLarge"
import { useRecipients } from "@/hooks/useRecipients"
import type { Person } from "@/types/api"
import { NoRecipientsState } from "./NoRecipientsState"
import { RecipientList } from "./RecipientList"
import { SelectedPeople } from "./SelectedPeople"

interface PeoplePickerProps {
	title: string
	/** People who are in the conversation already. */
	excludedPeople?: Person[]
	selection: Person[]
	banner: ReactNode
	onChange: (selection: Person[]) => void
	/** The controls under the selection. */
	children: ReactNode
}

/** A whole screen for choosing guardians from the user's classes and schools. */
export function PeoplePicker({
	title,
	excludedPeople = [],
	selection,
	banner,
	onChange,
	children,
}: PeoplePickerProps) {
	const { t } = useTranslation()
	const { recipients, filters } = useRecipients()
	const isTextLarge = useIsTextLarge()
	const [query, setQuery] = useState("")
	const [filterId, setFilterId] = useState<string | null>(null)

	const excludedIds = new Set(excludedPeople.map(({ id }) => id))
	const candidates = recipients?.filter(({ id }) => !excludedIds.has(id)) ?? []
	const hasCandidates = candidates.length > 0
	const filter = filters.find(({ id }) => id === filterId)
	const matches = candidates
		.filter(({ id }) => !filter || filter.guardianIds.has(id))
		.filter((person) => matchesRecipient(person, query))

	function handleChange(nextSelection: Person[]) {
		onChange(nextSelection)
		setQuery("")
	}

	const header = (
		<ScreenHeader variant="close" title={title}>
			{hasCandidates && (
				<>
					<SearchField
						placeholder={t("conversations.picker.search")}
						value={query}
						onChangeText={setQuery}
					/>
					<FilterChips
						allLabel={t("conversations.picker.everyone")}
						filters={filters}
						selectedId={filter?.id}
						onSelect={setFilterId}
					/>
				</>
			)}
		</ScreenHeader>
	)
	// With the keyboard open, a small screen has room for either the matches or the footer.
	const footer = hasCandidates && query.trim() === "" && (
		<>
			{!isTextLarge && <SelectedPeople selection={selection} onChange={onChange} />}
			{children}
		</>
	)

	return (
		<Screen header={header} banner={banner} footer={footer}>
			{matches.length > 0 ? (
				<RecipientList
					key={filterId}
					recipients={matches}
					selection={selection}
					onChange={handleChange}
				/>
			) : (
				<ScrollContent>
					<FirstLoadFallback isReading={!recipients}>
						{hasCandidates ? (
							<EmptyState
								illustration="search"
								title={t("conversations.list.noResultsTitle")}
								message={t("conversations.picker.noResultsMessage")}
							/>
						) : (
							<NoRecipientsState />
						)}
					</FirstLoadFallback>
				</ScrollContent>
			)}
		</Screen>
	)
}
