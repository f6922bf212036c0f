import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ChoiceSheet } from "@/components/ui/ChoiceSheet"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import type { CouncilEntity } from "@/types/api"

interface CouncilHeaderProps {
	council: CouncilEntity
	councils: CouncilEntity[]
	onSchoolChange: (schoolId: string) => void
	children: ReactNode
}

/** Its title opens a school switcher if there are several `councils`. */
export function CouncilHeader({ council, councils, onSchoolChange, children }: CouncilHeaderProps) {
	const { t } = useTranslation()
	const [isSwitcherOpen, setIsSwitcherOpen] = useState(false)

	return (
		<>
			<ScreenHeader
				title={t("council.titleWithSchool", { school: council.schoolName })}
				onTitlePress={councils.length > 1 ? () => setIsSwitcherOpen(true) : undefined}
			>
				{children}
			</ScreenHeader>
			<ChoiceSheet
				visible={isSwitcherOpen}
				title={t("council.switchSchool")}
				options={councils.map(({ schoolId, schoolName }) => ({
					value: schoolId,
					title: schoolName,
				}))}
				selectedValue={council.schoolId}
				onSelect={onSchoolChange}
				onClose={() => setIsSwitcherOpen(false)}
			/>
		</>
	)
}
