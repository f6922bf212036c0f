import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { ActionSheet } from "@/components/ui/ActionSheet"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { Icon } from "@/components/ui/Icon"
import type { PostComment } from "@/helpers/comments"
import { getFullName } from "@/helpers/names"
import { useBlockAction } from "@/hooks/useBlockAction"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useContentActions } from "@/hooks/useContentActions"
import { CommentEditForm } from "./CommentEditForm"

interface CommentMenuButtonProps {
	comment: PostComment
}

/** Sits in the top corner of its parent. */
export function CommentMenuButton({ comment }: CommentMenuButtonProps) {
	const { t } = useTranslation()
	const [openSheet, setOpenSheet] = useState<"menu" | "editor" | null>(null)
	const deletion = useConfirmedMutation(
		{
			title: t("comments.deleteTitle"),
			message: t("comments.deleteMessage"),
			confirmLabel: t("common.delete"),
		},
		(api) => api.DELETE("/comments/{comment_id}", { params: { path: { comment_id: comment.id } } }),
		{ removedEntity: { type: "comment", id: comment.id } },
	)
	const actions = useContentActions("comment", comment, {
		onEdit: () => setOpenSheet("editor"),
		onDelete: deletion.mutate,
	})
	const blockAction = useBlockAction(comment.author)
	const canBlock = !comment.canDelete && comment.author.firstName !== ""
	const closeSheet = () => setOpenSheet(null)

	return (
		<View className="absolute end-0 top-0">
			<Pressable
				role="button"
				aria-label={t("comments.actions", { name: getFullName(comment.author) })}
				onPress={() => setOpenSheet("menu")}
				className="h-11 w-11 items-center justify-center active:opacity-60"
			>
				<Icon name="ellipsis-horizontal" size={18} color="muted" />
			</Pressable>
			<ActionSheet
				visible={openSheet === "menu"}
				actions={canBlock ? [...actions, blockAction] : actions}
				onClose={closeSheet}
			/>
			<BottomSheet
				visible={openSheet === "editor"}
				title={t("comments.editTitle")}
				onClose={closeSheet}
			>
				<CommentEditForm comment={comment} onClose={closeSheet} />
			</BottomSheet>
		</View>
	)
}
