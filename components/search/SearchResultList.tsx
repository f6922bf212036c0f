import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PersonAvatar } from "@/components/classes/PersonAvatar"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { ListItem } from "@/components/ui/ListItem"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { getFullName } from "@/helpers/names"
import { SEARCH_LIST_PROPS } from "@/helpers/search"
import type { ContentResults } from "@/hooks/useContentSearch"
import type { PersonResult } from "@/hooks/usePeopleSearch"
import { ContentResultRow } from "./ContentResultRow"

const SECTIONS = ["person", "event", "announcement", "message"] as const
const COLLAPSED_ROW_COUNT = 3

type Section = (typeof SECTIONS)[number]

type ResultsBySection = ContentResults & { person: PersonResult[] }

interface ResultRow {
	section: Section
	result: ResultsBySection[Section][number]
	isFirst: boolean
	isLast: boolean
	isTruncated: boolean
}

function buildRows(results: ResultsBySection, expandedSections: Section[]): ResultRow[] {
	const sections = SECTIONS.filter((section) => results[section].length > 0)
	return sections.flatMap((section) => {
		const isExpanded = sections.length === 1 || expandedSections.includes(section)
		const items = results[section].slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
		return items.map((result, index) => ({
			section,
			result,
			isFirst: index === 0,
			isLast: index === items.length - 1,
			isTruncated: items.length < results[section].length,
		}))
	})
}

interface SearchResultListProps {
	results: ResultsBySection
	query: string
	onSelectPerson: (person: PersonResult) => void
}

export function SearchResultList({ results, query, onSelectPerson }: SearchResultListProps) {
	const { t } = useTranslation()
	const listRef = useRef<FlashListRef<ResultRow>>(null)
	const [expandedSections, setExpandedSections] = useState<Section[]>([])

	useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query])

	function renderRow({ section, result, isFirst, isLast, isTruncated }: ResultRow) {
		const expandAction = {
			label: t("common.seeAll"),
			onPress: () => setExpandedSections([...expandedSections, section]),
		}

		return (
			<View className={isLast ? "gap-3 pb-3" : "gap-3"}>
				{isFirst && (
					<SectionTitle
						title={t(`search.sections.${section}`)}
						action={isTruncated ? expandAction : undefined}
					/>
				)}
				<ListCardRow first={isFirst} last={isLast}>
					{"item" in result ? (
						<ContentResultRow result={result} query={query} />
					) : (
						<ListItem
							title={getFullName(result)}
							subtitle={result.description}
							leading={<PersonAvatar person={result} />}
							onPress={() => onSelectPerson(result)}
						/>
					)}
				</ListCardRow>
			</View>
		)
	}

	return (
		<FlashList
			ref={listRef}
			{...SEARCH_LIST_PROPS}
			data={buildRows(results, expandedSections)}
			keyExtractor={({ result }) => ("item" in result ? result.item.id : result.id)}
			getItemType={({ section }) => section}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ padding: 16, paddingBottom: 4 }}
			renderItem={({ item }) => renderRow(item)}
		/>
	)
}
