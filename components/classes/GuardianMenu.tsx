import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet"
import { getFullName } from "@/helpers/names"
import { useBlockAction } from "@/hooks/useBlockAction"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import { useReportAction } from "@/hooks/useReportAction"
import type { GuardianEntity } from "@/types/api"

interface GuardianMenuProps {
	guardian: GuardianEntity
	onClose: () => void
}

export function GuardianMenu({ guardian, onClose }: GuardianMenuProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const ownChildren = useOwnChildren() ?? []
	const reportAction = useReportAction({ targetType: "person", targetId: guardian.id })
	const blockAction = useBlockAction(guardian)

	const inviteActions = ownChildren
		.filter(({ guardianIds }) => guardian.canMessage && !guardianIds.includes(guardian.id))
		.map((child): SheetAction => ({
			label: t("guardians.invite", { name: child.firstName }),
			icon: "person-add-outline",
			onPress: () =>
				navigation.navigate("InviteGuardian", { childId: child.id, guardianId: guardian.id }),
		}))

	return (
		<ActionSheet
			visible
			title={getFullName(guardian)}
			actions={[...inviteActions, reportAction, blockAction]}
			onClose={onClose}
		/>
	)
}
