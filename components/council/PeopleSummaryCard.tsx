import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { AvatarStack } from "@/components/ui/AvatarStack"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { useSession } from "@/contexts/SessionContext"
import { formatRoleSummary, listRoleHolders } from "@/helpers/council"
import { getFirstName } from "@/helpers/names"
import { useCouncilRoles } from "@/hooks/useCouncils"
import type { CouncilEntity } from "@/types/api"

interface PeopleSummaryCardProps {
	council: CouncilEntity
}

export function PeopleSummaryCard({ council: { schoolId, schoolKind } }: PeopleSummaryCardProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { userId } = useSession()
	const roles = useCouncilRoles(schoolId)
	const people = listRoleHolders(roles ?? []).map((person) => ({
		id: person.id,
		name: getFirstName(person),
	}))

	return (
		<ListCard>
			<ListItem
				title={t(`council.people.title.${schoolKind}`)}
				subtitle={roles && formatRoleSummary(roles, userId)}
				leading={
					people.length > 0 ? (
						<AvatarStack people={people} />
					) : (
						<IconTile icon="people" tone="accent" />
					)
				}
				onPress={() => navigation.navigate("CouncilPeople", { schoolId })}
			/>
		</ListCard>
	)
}
