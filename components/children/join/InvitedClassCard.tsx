import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/ui/Avatar"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { formatClassAndSchool, formatSchoolYear } from "@/helpers/placements"
import type { ClassSummary } from "@/types/api"

export interface InvitedClassProps {
	schoolClass: ClassSummary
}

export function InvitedClassCard({ schoolClass }: InvitedClassProps) {
	const { t } = useTranslation()
	const schoolYear = formatSchoolYear(schoolClass.schoolYear)

	return (
		<ListCard>
			<ListItem
				title={formatClassAndSchool(schoolClass)}
				subtitle={t("classList.switcher.active", { schoolYear })}
				leading={<Avatar square name={schoolClass.label} tone="accent" />}
			/>
		</ListCard>
	)
}
