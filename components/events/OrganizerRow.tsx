import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GuardianSheet } from "@/components/classes/GuardianSheet"
import { Avatar } from "@/components/ui/Avatar"
import { ListItem } from "@/components/ui/ListItem"
import { getFullName } from "@/helpers/names"
import { useEntity } from "@/hooks/useEntities"
import type { Person } from "@/types/api"

interface OrganizerRowProps {
	organizer: Person
}

export function OrganizerRow({ organizer }: OrganizerRowProps) {
	const { t } = useTranslation()
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const guardian = useEntity("guardian", organizer.id)
	const name = getFullName(organizer)

	return (
		<View className="-my-3">
			<ListItem
				title={name}
				subtitle={t("events.detail.organizer")}
				leading={<Avatar name={name} id={organizer.id} />}
				onPress={guardian ? () => setIsSheetOpen(true) : undefined}
			/>
			<GuardianSheet
				guardianId={isSheetOpen ? organizer.id : null}
				onClose={() => setIsSheetOpen(false)}
			/>
		</View>
	)
}
