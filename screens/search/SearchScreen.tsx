import { useCallback, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { GuardianSheet } from "@/components/classes/GuardianSheet"
import { SearchResults } from "@/components/search/SearchResults"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { SearchField } from "@/components/ui/SearchField"
import { getFullName } from "@/helpers/names"
import type { PersonResult } from "@/hooks/usePeopleSearch"
import type { RootScreenProps } from "@/types/navigation"

export function SearchScreen({ navigation, route }: RootScreenProps<"Search">) {
	const { t } = useTranslation()
	const [query, setQuery] = useState(route.params?.query ?? "")
	const [guardianId, setGuardianId] = useState<string | null>(null)
	const deferredQuery = useDeferredValue(query.trim())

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
			<SearchResults query={deferredQuery} onSelectPerson={handleSelectPerson} />
			<GuardianSheet guardianId={guardianId} onClose={() => setGuardianId(null)} />
		</Screen>
	)
}
