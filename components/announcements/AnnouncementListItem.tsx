import { useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { PhotoStrip } from "@/components/photos/PhotoStrip"
import { ReactionBar } from "@/components/posts/ReactionBar"
import { WithheldPhotosNotice } from "@/components/posts/WithheldPhotosNotice"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { LinkedText } from "@/components/ui/LinkedText"
import type { AnnouncementEntity } from "@/types/api"
import { AnnouncementByline } from "./AnnouncementByline"
import { AnnouncementTags } from "./AnnouncementTags"
import { Collection } from "./Collection"
import { CommentCountButton } from "./CommentCountButton"
import { Poll } from "./Poll"

const PREVIEW_LINE_COUNT = 5
const MAX_UNSHORTENED_LENGTH = 280

interface AnnouncementListItemProps {
	announcement: AnnouncementEntity
}

export const AnnouncementListItem = memo(function AnnouncementListItem({
	announcement,
}: AnnouncementListItemProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { id, text, poll, collection, engagement } = announcement
	const isShortened =
		text.length > MAX_UNSHORTENED_LENGTH || text.split("\n").length > PREVIEW_LINE_COUNT
	const handleOpen = () => navigation.navigate("AnnouncementDetail", { announcementId: id })

	return (
		<Card className="gap-3">
			{/* As a button it would hide the links from screen readers, which have the comment button. */}
			<Pressable accessible={false} onPress={handleOpen} className="gap-3 active:opacity-70">
				<AnnouncementByline announcement={announcement} />
				<AnnouncementTags announcement={announcement} />
				{!!text && (
					<View className="gap-1">
						<LinkedText text={text} numberOfLines={isShortened ? PREVIEW_LINE_COUNT : undefined} />
						{isShortened && (
							<AppText variant="captionStrong" color="primary">
								{t("announcements.readMore")}
							</AppText>
						)}
					</View>
				)}
			</Pressable>
			<PhotoStrip photos={engagement.photos} />
			{engagement.arePhotosWithheld && <WithheldPhotosNotice />}
			{poll && <Poll announcement={announcement} storedPoll={poll} />}
			{collection && <Collection announcement={announcement} collection={collection} />}
			<ReactionBar post={announcement}>
				<CommentCountButton announcement={announcement} onPress={handleOpen} />
			</ReactionBar>
		</Card>
	)
}, isEqual)
