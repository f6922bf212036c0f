import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import { usePendingComments } from "@/hooks/useComments"
import type { AnnouncementEntity } from "@/types/api"

interface CommentCountButtonProps {
	announcement: AnnouncementEntity
	onPress: () => void
}

export function CommentCountButton({ announcement, onPress }: CommentCountButtonProps) {
	const { t } = useTranslation()
	const count = announcement.engagement.commentCount + usePendingComments(announcement.id).length

	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
		>
			<Icon name="chatbubble-outline" size={18} color="muted" />
			<AppText variant="caption" color="muted">
				{count > 0 || announcement.isReadOnly ? t("comments.count", { count }) : t("comments.add")}
			</AppText>
		</Pressable>
	)
}
