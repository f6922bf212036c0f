import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Tag } from "@/components/ui/Tag"
import { useSession } from "@/contexts/SessionContext"
import type { AnnouncementEntity } from "@/types/api"

interface AnnouncementTagsProps {
	announcement: AnnouncementEntity
}

export function AnnouncementTags({ announcement }: AnnouncementTagsProps) {
	const { t } = useTranslation()
	const { userId } = useSession()
	const { author, isPinned, readerCount, collection } = announcement
	const payerCount = author.id === userId ? collection?.payments.length : undefined
	if (!isPinned && !readerCount && !payerCount) return null

	return (
		<View className="flex-row flex-wrap gap-1.5">
			{isPinned && <Tag tone="primary" icon="pin" label={t("announcements.pinned")} />}
			{!!readerCount && (
				<Tag icon="eye-outline" label={t("announcements.readerCount", { count: readerCount })} />
			)}
			{!!payerCount && (
				<Tag icon="checkmark" label={t("collections.payerCount", { count: payerCount })} />
			)}
		</View>
	)
}
