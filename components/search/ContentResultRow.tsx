import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import { EventDateTile } from "@/components/events/EventDateTile"
import { Avatar } from "@/components/ui/Avatar"
import { ListItem } from "@/components/ui/ListItem"
import { formatListTimestamp } from "@/helpers/dates"
import { getFullName } from "@/helpers/names"
import type { ContentResult } from "@/hooks/useContentSearch"
import { Excerpt } from "./Excerpt"

const EXCERPT_LINE_COUNT = 2

interface ContentResultRowProps {
	result: ContentResult
	query: string
}

export function ContentResultRow({ result: { item, text }, query }: ContentResultRowProps) {
	const navigation = useNavigation()

	if (item.type === "event") {
		const details = compact([item.place, item.description]).join(" · ")
		return (
			<ListItem
				title={item.title}
				subtitle={details && <Excerpt text={details} query={query} />}
				subtitleLines={EXCERPT_LINE_COUNT}
				leading={<EventDateTile event={item} />}
				onPress={() => navigation.navigate("EventDetail", { eventId: item.id })}
			/>
		)
	}

	const isMessage = item.type === "message"
	const author = isMessage ? item.sender : item.author
	const name = getFullName(author)
	const handleOpen = () =>
		isMessage
			? navigation.navigate("Conversation", {
					conversationId: item.conversationId,
					targetSequenceNumber: item.sequenceNumber,
				})
			: navigation.navigate("AnnouncementDetail", { announcementId: item.id })

	return (
		<ListItem
			title={`${name} · ${formatListTimestamp(isMessage ? item.sentAt : item.createdAt)}`}
			subtitle={<Excerpt text={text} query={query} />}
			subtitleLines={EXCERPT_LINE_COUNT}
			leading={<Avatar name={name} id={author.id} />}
			onPress={handleOpen}
		/>
	)
}
