import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import type { CouncilEntity, CouncilRoleEntity } from "@/types/api"
import { RoleSection } from "./RoleSection"

interface SeatSectionProps {
	council: CouncilEntity
	kind: "board" | "member"
	roles: CouncilRoleEntity[]
	emptyMessage?: string
}

export function SeatSection({ council, kind, roles, emptyMessage }: SeatSectionProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const grantAction: SheetAction = {
		label: t(`council.people.addSeat.${kind}`),
		icon: "add",
		onPress: () =>
			navigation.navigate("CouncilRoleGrant", { schoolId: council.schoolId, role: kind }),
	}

	return (
		<RoleSection
			council={council}
			title={t(`council.people.seats.${kind}`)}
			roles={roles.filter(({ role }) => role === kind)}
			emptyMessage={emptyMessage}
			actions={council.canManageRoles ? [grantAction] : []}
		/>
	)
}
