import { View } from "react-native"
import { AudienceTag } from "@/components/posts/AudienceTag"
import { Avatar } from "@/components/ui/Avatar"
import { ListItem } from "@/components/ui/ListItem"
import { getFullName } from "@/helpers/names"
import { formatPostTime } from "@/helpers/posts"
import { useMinuteRefresh } from "@/hooks/useMinuteRefresh"
import type { AnnouncementEntity } from "@/types/api"

interface AnnouncementBylineProps {
	announcement: AnnouncementEntity
}

export function AnnouncementByline({ announcement }: AnnouncementBylineProps) {
	useMinuteRefresh()
	const name = getFullName(announcement.author)

	return (
		<View className="-my-3">
			<ListItem
				title={name}
				subtitle={formatPostTime(announcement)}
				leading={<Avatar name={name} id={announcement.author.id} />}
			>
				<AudienceTag audience={announcement.audience} />
			</ListItem>
		</View>
	)
}
