import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { FriendGroupEntryRow } from "@/components/friendGroups/FriendGroupEntryRow"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { formatSchoolYear } from "@/helpers/placements"
import { findDuplicateChild, type RosterEntry } from "@/helpers/roster"
import type { ClassEntity } from "@/types/api"
import { BirthdayBanner } from "./BirthdayBanner"
import { BirthdayList } from "./BirthdayList"
import { DuplicateChildCard } from "./DuplicateChildCard"
import { RestrictedClassNotice } from "./RestrictedClassNotice"

interface RosterHeaderProps {
	schoolClass: ClassEntity
	roster: RosterEntry[]
}

export function RosterHeader({ schoolClass, roster }: RosterHeaderProps) {
	const { t } = useTranslation()
	const [isBirthdaySheetOpen, setIsBirthdaySheetOpen] = useState(false)
	const classChildren = roster.map(({ child }) => child)
	const duplicate = findDuplicateChild(roster)
	const schoolYear = formatSchoolYear(schoolClass.schoolYear)

	return (
		<View className="gap-3 pb-3">
			{!schoolClass.isReadOnly && (
				<>
					{schoolClass.isRestricted && <RestrictedClassNotice />}
					{duplicate && <DuplicateChildCard {...duplicate} />}
					<BirthdayBanner classChildren={classChildren} />
					<ListCard>
						<FriendGroupEntryRow classId={schoolClass.id} />
					</ListCard>
				</>
			)}
			<SectionTitle
				title={t("classList.summary", { count: roster.length, schoolYear })}
				action={{ label: t("birthdays.title"), onPress: () => setIsBirthdaySheetOpen(true) }}
			/>
			<BottomSheet
				visible={isBirthdaySheetOpen}
				title={t("birthdays.title")}
				onClose={() => setIsBirthdaySheetOpen(false)}
			>
				<BirthdayList classChildren={classChildren} />
			</BottomSheet>
		</View>
	)
}
