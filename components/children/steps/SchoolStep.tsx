import type { ReactNode } from "react"
import { SchoolSearch } from "@/components/schools/SchoolSearch"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Screen } from "@/components/ui/Screen"
import type { SchoolRecord } from "@/types/api"

interface SchoolStepProps {
	header: ReactNode
	footer?: ReactNode
	onSelect: (school: SchoolRecord) => void
}

export function SchoolStep({ header, footer, onSelect }: SchoolStepProps) {
	return (
		<Screen header={header} banner={<OfflineNotice variant="strip" />} footer={footer}>
			<SchoolSearch onSelect={onSelect} />
		</Screen>
	)
}
