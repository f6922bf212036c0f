import { useCallback, useDeferredValue, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { GuardianSheet } from "@/components/classes/GuardianSheet"
import { SearchResultList } from "@/components/search/SearchResultList"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SearchField } from "@/components/ui/SearchField"
import { getFullName } from "@/helpers/names"
import { useContentSearch } from "@/hooks/useContentSearch"
import { usePeopleSearch, type PersonResult } from "@/hooks/usePeopleSearch"
import type { RootScreenProps } from "@/types/navigation"

export function SearchScreen({ navigation, route }: RootScreenProps<"Search">) {
	const { t } = useTranslation()
	const [query, setQuery] = useState(route.params?.query ?? "")
	const [guardianId, setGuardianId] = useState<string | null>(null)
	const deferredQuery = useDeferredValue(query.trim())
	const people = usePeopleSearch(deferredQuery)
	const content = useContentSearch(deferredQuery)
	const results = useMemo(
		() => people && content && { person: people, ...content },
		[people, content],
	)
	const emptyStateKey = deferredQuery === "" ? "intro" : "noMatches"

	const handleSelectPerson = useCallback(
		(result: PersonResult) => {
			if (result.type === "guardian") setGuardianId(result.id)
			else navigation.push("ClassList", { classId: result.classId, query: getFullName(result) })
		},
		[navigation],
	)

	return (
		<Screen
			header={
				<ScreenHeader title={t("common.search")}>
					<SearchField
						autoFocus
						placeholder={t("search.everythingPlaceholder")}
						value={query}
						onChangeText={setQuery}
					/>
				</ScreenHeader>
			}
			banner={<SyncBanner />}
		>
			{results && Object.values(results).some((items) => items.length > 0) ? (
				<SearchResultList
					results={results}
					query={deferredQuery}
					onSelectPerson={handleSelectPerson}
				/>
			) : (
				<ScrollContent>
					<FirstLoadFallback isReading={!results} skeleton="rows">
						<EmptyState
							illustration="search"
							title={t(`search.${emptyStateKey}.title`)}
							message={t(`search.${emptyStateKey}.message`)}
						/>
					</FirstLoadFallback>
				</ScrollContent>
			)}
			<GuardianSheet guardianId={guardianId} onClose={() => setGuardianId(null)} />
		</Screen>
	)
}
