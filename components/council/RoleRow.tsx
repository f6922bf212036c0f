import { useState } from "react"
import { useTranslation } from "react-i18next"
import { GuardianSheet } from "@/components/classes/GuardianSheet"
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet"
import { Avatar } from "@/components/ui/Avatar"
import { Icon } from "@/components/ui/Icon"
import { ListItem } from "@/components/ui/ListItem"
import { useSession } from "@/contexts/SessionContext"
import { getFullName } from "@/helpers/names"
import { useEntity } from "@/hooks/useEntities"
import { useRoleActions } from "@/hooks/useRoleActions"
import type { CouncilEntity, CouncilRoleEntity } from "@/types/api"

interface RoleRowProps {
	council: CouncilEntity
	role: CouncilRoleEntity
	/** Identifies the holder by child and class. Empty if the user knows only their name. */
	description: string
}

/** Opens a menu if the user may change the role, and otherwise the holder's contact details. */
export function RoleRow({ council, role, description }: RoleRowProps) {
	const { t } = useTranslation()
	const { userId } = useSession()
	const guardian = useEntity("guardian", role.person.id)
	const roleActions = useRoleActions(council, role)
	const [openSheet, setOpenSheet] = useState<"menu" | "guardian" | null>(null)

	const name = getFullName(role.person)
	const isOwn = role.person.id === userId
	const hasMenu = roleActions.length > 0
	const contactAction: SheetAction | null =
		guardian && !isOwn
			? {
					label: t("council.roles.showContact"),
					icon: "person-outline",
					onPress: () => setOpenSheet("guardian"),
				}
			: null

	return (
		<>
			<ListItem
				title={isOwn ? t("council.people.ownName", { name }) : name}
				subtitle={description || t(`council.roles.name.${role.role}`)}
				leading={<Avatar id={role.person.id} name={name} />}
				onPress={hasMenu ? () => setOpenSheet("menu") : contactAction?.onPress}
				trailing={hasMenu && <Icon name="ellipsis-horizontal" color="muted" />}
			/>
			<ActionSheet
				visible={openSheet === "menu"}
				title={name}
				actions={contactAction ? [contactAction, ...roleActions] : roleActions}
				onClose={() => setOpenSheet(null)}
			/>
			<GuardianSheet
				guardianId={openSheet === "guardian" ? role.person.id : null}
				classId={role.classId}
				onClose={() => setOpenSheet(null)}
			/>
		</>
	)
}
