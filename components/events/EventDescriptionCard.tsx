import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ReactionBar } from "@/components/posts/ReactionBar"
import { Avatar } from "@/components/ui/Avatar"
import { Card } from "@/components/ui/Card"
import { LinkedText } from "@/components/ui/LinkedText"
import { ListItem } from "@/components/ui/ListItem"
import { getFullName } from "@/helpers/names"
import type { EventEntity } from "@/types/api"

interface EventDescriptionCardProps {
	event: EventEntity
}

export function EventDescriptionCard({ event }: EventDescriptionCardProps) {
	const { t } = useTranslation()
	const { author, description } = event
	if (!author && !description) return null

	return (
		<Card className="gap-3">
			{author && (
				<View className="-my-3">
					<ListItem
						title={getFullName(author)}
						subtitle={t("events.detail.organizer")}
						leading={<Avatar name={getFullName(author)} id={author.id} />}
					/>
				</View>
			)}
			{!!description && <LinkedText selectable text={description} />}
			{!event.isSiblingOnly && <ReactionBar post={event} />}
		</Card>
	)
}
