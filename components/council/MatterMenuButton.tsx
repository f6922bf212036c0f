import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import { MenuButton } from "@/components/ui/MenuButton"
import { useSession } from "@/contexts/SessionContext"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useReportAction } from "@/hooks/useReportAction"
import { showToast } from "@/lib/toast"
import type { CouncilMatterEntity } from "@/types/api"

interface MatterMenuButtonProps {
	matter: CouncilMatterEntity
}

/** Edit and withdraw for the proposer while that is allowed, and report for everyone else. */
export function MatterMenuButton({ matter }: MatterMenuButtonProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { userId } = useSession()
	const reportAction = useReportAction({ targetType: "councilMatter", targetId: matter.id })
	const { mutate: withdrawMatter } = useConfirmedMutation(
		{
			title: t("council.matter.withdrawTitle"),
			message: t("council.matter.withdrawMessage", { title: matter.title }),
			confirmLabel: t("council.matter.withdraw"),
		},
		(api) =>
			api.DELETE("/council-matters/{matter_id}", { params: { path: { matter_id: matter.id } } }),
		{
			removedEntity: matter,
			onSuccess: () => {
				showToast(t("council.matter.withdrawn"), "success")
				if (navigation.isFocused()) navigation.goBack()
			},
		},
	)
	if (matter.proposer.id === userId && !matter.canEdit) return null

	const proposerActions: SheetAction[] = [
		{
			label: t("common.edit"),
			icon: "create-outline",
			onPress: () =>
				navigation.navigate("CouncilMatterEditor", {
					schoolId: matter.schoolId,
					matterId: matter.id,
				}),
		},
		{
			label: t("council.matter.withdraw"),
			icon: "trash-outline",
			destructive: true,
			onPress: withdrawMatter,
		},
	]

	return <MenuButton actions={matter.canEdit ? proposerActions : [reportAction]} />
}
