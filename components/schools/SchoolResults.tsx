import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { memo, useEffect, useMemo, useRef } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SkeletonList } from "@/components/ui/SkeletonList"
import { buildSchoolIndex, searchSchools } from "@/helpers/schoolSearch"
import { SEARCH_LIST_PROPS } from "@/helpers/search"
import { useRegister } from "@/hooks/useRegister"
import type { SchoolRecord } from "@/types/api"
import { SchoolResultRow } from "./SchoolResultRow"

const MAX_RESULT_COUNT = 100

interface SchoolResultsProps {
	query: string
	onSelect: (school: SchoolRecord) => void
}

export const SchoolResults = memo(function SchoolResults({ query, onSelect }: SchoolResultsProps) {
	const { t } = useTranslation()
	const { schools, errorMessage, retry } = useRegister()
	const schoolIndex = useMemo(() => buildSchoolIndex(schools ?? []), [schools])
	const matches = useMemo(() => searchSchools(schoolIndex, query), [schoolIndex, query])
	const listRef = useRef<FlashListRef<SchoolRecord>>(null)

	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [query])

	function renderPlaceholder() {
		if (errorMessage) {
			return <ErrorState title={t("schools.loadFailed")} message={errorMessage} onRetry={retry} />
		}
		if (matches && !schools) return <SkeletonList />

		const state = matches ? "noResults" : "prompt"
		return (
			<EmptyState
				illustration="search"
				title={t(`schools.${state}.title`)}
				message={t(`schools.${state}.message`)}
			/>
		)
	}

	if (!matches?.length) return <ScrollContent>{renderPlaceholder()}</ScrollContent>

	const results = matches.slice(0, MAX_RESULT_COUNT)
	return (
		<FlashList
			ref={listRef}
			{...SEARCH_LIST_PROPS}
			data={results}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ padding: 16 }}
			renderItem={({ item, index }) => (
				<SchoolResultRow
					school={item}
					first={index === 0}
					last={index === results.length - 1}
					onSelect={onSelect}
				/>
			)}
			ListFooterComponent={
				matches.length > results.length ? (
					<AppText variant="caption" color="muted" className="pt-3 text-center">
						{t("schools.moreResults")}
					</AppText>
				) : null
			}
		/>
	)
})
