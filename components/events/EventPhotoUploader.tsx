import { useTranslation } from "react-i18next"
import { PhotoField } from "@/components/photos/PhotoField"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { MAX_PHOTOS_PER_POST } from "@/helpers/limits"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { usePhotoUploads } from "@/hooks/usePhotoUploads"
import { useDraft } from "@/hooks/useStoredValue"
import type { EventEntity, PhotoReference } from "@/types/api"

interface EventPhotoUploaderProps {
	event: EventEntity
}

export function EventPhotoUploader({ event }: EventPhotoUploaderProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const [draftPhotos, setDraftPhotos] = useDraft<PhotoReference[]>(`eventPhotos:${event.id}`)
	const photos = draftPhotos ?? []
	const maxCount = MAX_PHOTOS_PER_POST - event.engagement.photos.filter(({ isOwn }) => isOwn).length
	const uploads = usePhotoUploads(photos, setDraftPhotos, maxCount)
	const { mutate, isMutating } = useMutation(
		(api) =>
			api.POST("/events/{event_id}/photos", {
				params: { path: { event_id: event.id } },
				body: { photoIds: photos.map(({ id }) => id) },
			}),
		{ onSuccess: () => setDraftPhotos(null) },
	)

	if (maxCount <= 0 && photos.length === 0) {
		return (
			<AppText variant="caption" color="muted">
				{t("errors.too_many_photos")}
			</AppText>
		)
	}

	return (
		<>
			<PhotoField uploads={uploads} />
			{photos.length > 0 && <OfflineNotice message={t("events.photos.needsConnection")} />}
			{photos.length > 0 && (
				<Button
					label={t("events.photos.share", { count: photos.length })}
					loading={isMutating}
					disabled={uploads.isIncomplete || !isOnline}
					onPress={mutate}
				/>
			)}
		</>
	)
}
