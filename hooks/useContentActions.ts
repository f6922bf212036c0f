import { useTranslation } from "react-i18next"
import type { SheetAction } from "@/components/ui/ActionSheet"
import type { ReportTargetType } from "@/types/api"
import { useReportAction } from "./useReportAction"

export interface ContentHandlers {
	onEdit: () => void
	onDelete: () => void
}

/** Returns the menu of a post or comment: edit if allowed, then delete for its author or report. */
export function useContentActions(
	targetType: ReportTargetType,
	content: { id: string; canEdit: boolean; canDelete: boolean },
	{ onEdit, onDelete }: ContentHandlers,
): SheetAction[] {
	const { t } = useTranslation()
	const reportAction = useReportAction({ targetType, targetId: content.id })
	const editAction: SheetAction = {
		label: t("common.edit"),
		icon: "create-outline",
		onPress: onEdit,
	}
	const deleteAction: SheetAction = {
		label: t("common.delete"),
		icon: "trash-outline",
		destructive: true,
		onPress: onDelete,
	}

	const lastAction = content.canDelete ? deleteAction : reportAction
	return content.canEdit ? [editAction, lastAction] : [lastAction]
}
