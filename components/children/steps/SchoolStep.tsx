import { useDeferredValue, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { SchoolResults } from "@/components/schools/SchoolResults"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { HeaderExtension } from "@/components/ui/HeaderExtension"
import { Screen } from "@/components/ui/Screen"
import { SearchField } from "@/components/ui/SearchField"
import type { SchoolRecord } from "@/types/api"

interface SchoolStepProps {
	header: ReactNode
	footer?: ReactNode
	onSelect: (school: SchoolRecord) => void
}

export function SchoolStep({ header, footer, onSelect }: SchoolStepProps) {
	const { t } = useTranslation()
	const [query, setQuery] = useState("")
	const deferredQuery = useDeferredValue(query)

	return (
		<Screen
			header={
				<>
					{header}
					<HeaderExtension>
						<SearchField
							placeholder={t("schools.searchLabel")}
							value={query}
							onChangeText={setQuery}
							autoFocus
						/>
					</HeaderExtension>
				</>
			}
			banner={<OfflineNotice variant="strip" />}
			footer={footer}
		>
			<SchoolResults query={deferredQuery} onSelect={onSelect} />
		</Screen>
	)
}
