import { useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SearchField } from "@/components/ui/SearchField"
import type { SchoolRecord } from "@/types/api"
import { SchoolResults } from "./SchoolResults"

interface SchoolSearchProps {
	onSelect: (school: SchoolRecord) => void
}

/** Fills a `Screen` with a search field and its scrolling results. */
export function SchoolSearch({ onSelect }: SchoolSearchProps) {
	const { t } = useTranslation()
	const [query, setQuery] = useState("")
	const deferredQuery = useDeferredValue(query)

	return (
		<View className="flex-1">
			{/* The negative margin covers the border of the header above. */}
			<View className="-mt-px border-b border-border bg-surface px-4 pb-3 pt-2">
				<SearchField
					placeholder={t("schools.searchLabel")}
					value={query}
					onChangeText={setQuery}
					autoFocus
				/>
			</View>
			<SchoolResults query={deferredQuery} onSelect={onSelect} />
		</View>
	)
}
