import { useState } from "react"
import { useTranslation } from "react-i18next"
import { PhotoGrid } from "@/components/photos/PhotoGrid"
import { WithheldPhotosNotice } from "@/components/posts/WithheldPhotosNotice"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useMutation } from "@/hooks/useMutation"
import type { EventEntity } from "@/types/api"
import { EventPhotoUploader } from "./EventPhotoUploader"

const PREVIEW_PHOTO_COUNT = 12

interface EventPhotoSectionProps {
	event: EventEntity
}

export function EventPhotoSection({ event }: EventPhotoSectionProps) {
	const { t } = useTranslation()
	const confirm = useConfirm()
	const { photos, arePhotosWithheld } = event.engagement
	const [isExpanded, setIsExpanded] = useState(false)
	const shownPhotos = isExpanded ? photos : photos.slice(-PREVIEW_PHOTO_COUNT)
	const { mutate: removePhoto } = useMutation((api, photoId: string) =>
		api.DELETE("/events/{event_id}/photos/{photo_id}", {
			params: { path: { event_id: event.id, photo_id: photoId } },
		}),
	)

	async function handleRemove(photoId: string) {
		const isConfirmed = await confirm({
			title: t("events.photos.removeTitle"),
			message: t("events.photos.removeMessage"),
			confirmLabel: t("common.remove"),
		})
		if (isConfirmed) await removePhoto(photoId)
	}

	if (event.isReadOnly && photos.length === 0) return null

	return (
		<>
			<SectionTitle title={t("events.photos.title")} />
			<Card className="gap-3">
				{photos.length > 0 && <PhotoGrid photos={shownPhotos} onRemove={handleRemove} />}
				{shownPhotos.length < photos.length && (
					<Button variant="text" label={t("common.seeAll")} onPress={() => setIsExpanded(true)} />
				)}
				{arePhotosWithheld && <WithheldPhotosNotice />}
				{!event.isReadOnly && <EventPhotoUploader event={event} />}
			</Card>
		</>
	)
}
