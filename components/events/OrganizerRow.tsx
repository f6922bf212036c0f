import { useState } from "react"
import { View } from "react-native"
import { GuardianSheet } from "@/components/classes/GuardianSheet"
import { Avatar } from "@/components/ui/Avatar"
import { ListItem } from "@/components/ui/ListItem"
import { getFullName } from "@/helpers/names"
import { useEntity } from "@/hooks/useEntities"
import type { Person } from "@/types/api"

interface OrganizerRowProps {
	organizer: Person
	roleLabel: string
}

export function OrganizerRow({ organizer, roleLabel }: OrganizerRowProps) {
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const guardian = useEntity("guardian", organizer.id)
	const name = getFullName(organizer)

	return (
		<View className="-my-3">
			<ListItem
				title={name}
				subtitle={roleLabel}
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
