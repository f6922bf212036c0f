import { PhotoGrid } from "@/components/photos/PhotoGrid"
import { PhotoStrip } from "@/components/photos/PhotoStrip"
import { CommentSection } from "@/components/posts/CommentSection"
import { ReactionBar } from "@/components/posts/ReactionBar"
import { WithheldPhotosNotice } from "@/components/posts/WithheldPhotosNotice"
import { Card } from "@/components/ui/Card"
import { LinkedText } from "@/components/ui/LinkedText"
import { useSession } from "@/contexts/SessionContext"
import type { AnnouncementEntity } from "@/types/api"
import { AnnouncementByline } from "./AnnouncementByline"
import { AnnouncementTags } from "./AnnouncementTags"
import { Collection } from "./Collection"
import { PayerSection } from "./PayerSection"
import { Poll } from "./Poll"
import { PollVoterSection } from "./PollVoterSection"

const MIN_GRID_PHOTO_COUNT = 4

interface AnnouncementContentProps {
	announcement: AnnouncementEntity
}

export function AnnouncementContent({ announcement }: AnnouncementContentProps) {
	const { userId } = useSession()
	const { author, text, poll, collection } = announcement
	const { photos, arePhotosWithheld } = announcement.engagement

	return (
		<>
			<Card className="gap-3">
				<AnnouncementByline announcement={announcement} />
				<AnnouncementTags announcement={announcement} />
				{!!text && <LinkedText selectable text={text} />}
				{photos.length < MIN_GRID_PHOTO_COUNT ? (
					<PhotoStrip photos={photos} />
				) : (
					<PhotoGrid photos={photos} />
				)}
				{arePhotosWithheld && <WithheldPhotosNotice />}
				{poll && <Poll announcement={announcement} storedPoll={poll} />}
				{collection && <Collection announcement={announcement} collection={collection} />}
				<ReactionBar post={announcement} />
			</Card>
			{poll && <PollVoterSection announcement={announcement} storedPoll={poll} />}
			{collection && author.id === userId && <PayerSection collection={collection} />}
			<CommentSection post={announcement} />
		</>
	)
}
