import { memo } from "react"
import { useTranslation } from "react-i18next"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { EmptyState } from "@/components/ui/EmptyState"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useContentSearch } from "@/hooks/useContentSearch"
import { usePeopleSearch, type PersonResult } from "@/hooks/usePeopleSearch"
import { SearchResultList } from "./SearchResultList"

interface SearchResultsProps {
	query: string
	onSelectPerson: (person: PersonResult) => void
}

// Memoized, so that a keystroke searches and draws only in the deferred render.
export const SearchResults = memo(function SearchResults({
	query,
	onSelectPerson,
}: SearchResultsProps) {
	const { t } = useTranslation()
	const people = usePeopleSearch(query)
	const content = useContentSearch(query)
	const results = people && content && { person: people, ...content }

	if (results && Object.values(results).some((items) => items.length > 0)) {
		return <SearchResultList results={results} query={query} onSelectPerson={onSelectPerson} />
	}

	const emptyStateKey = query === "" ? "intro" : "noMatches"
	return (
		<ScrollContent>
			<FirstLoadFallback isReading={!results} skeleton="rows">
				<EmptyState
					illustration="search"
					title={t(`search.${emptyStateKey}.title`)}
					message={t(`search.${emptyStateKey}.message`)}
				/>
			</FirstLoadFallback>
		</ScrollContent>
	)
})
