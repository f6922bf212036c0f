import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import { Notice } from "@/components/ui/Notice"
import { useSession } from "@/contexts/SessionContext"
import type { RoleTarget } from "@/helpers/council"
import { useGrantRole } from "@/hooks/useRoleMutations"
import type { ClassEntity, CouncilEntity, CouncilRoleEntity } from "@/types/api"
import { RoleSection } from "./RoleSection"

interface ClassContactSectionProps {
	council: CouncilEntity
	schoolClass: ClassEntity
	roles: CouncilRoleEntity[]
}

export function ClassContactSection({ council, schoolClass, roles }: ClassContactSectionProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { userId } = useSession()
	const { mutate: grantRole } = useGrantRole()

	const { id: classId, label: className, schoolId } = schoolClass
	const target: RoleTarget = { schoolId, classId, role: "classContact" }
	const actions: SheetAction[] = []
	if (council.claimableContactClassIds.includes(classId)) {
		actions.push({
			label: t("council.people.claimContact", { className }),
			icon: "person",
			onPress: () => grantRole({ ...target, userId }),
		})
	}
	if (council.canManageRoles) {
		actions.push({
			label: t("council.people.addContact", { className }),
			icon: "add",
			onPress: () => navigation.navigate("CouncilRoleGrant", target),
		})
	}

	return (
		<>
			<RoleSection
				council={council}
				title={t(`council.people.contacts.${council.schoolKind}`, { className })}
				roles={roles.filter((role) => role.classId === classId)}
				emptyMessage={t("council.people.noContact")}
				actions={actions}
			/>
			{schoolClass.isFamilyHidden && (
				<Notice icon="eye-off" message={t("errors.role_requires_visible_child")} />
			)}
		</>
	)
}
