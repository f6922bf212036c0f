import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { DividedList } from "@/components/ui/DividedList"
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

	function handleSelect(schoolId: string) {
		setIsSwitcherOpen(false)
		onSchoolChange(schoolId)
	}

	return (
		<>
			<ScreenHeader
				title={t("council.titleWithSchool", { school: council.schoolName })}
				onTitlePress={councils.length > 1 ? () => setIsSwitcherOpen(true) : undefined}
			>
				{children}
			</ScreenHeader>
			<BottomSheet
				visible={isSwitcherOpen}
				title={t("council.switchSchool")}
				onClose={() => setIsSwitcherOpen(false)}
			>
				<DividedList>
					{councils.map(({ schoolId, schoolName }) => (
						<ChoiceRow
							key={schoolId}
							title={schoolName}
							checked={schoolId === council.schoolId}
							onPress={() => handleSelect(schoolId)}
						/>
					))}
				</DividedList>
			</BottomSheet>
		</>
	)
}
