import { randomUUID } from "expo-crypto"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"
import { MAX_PHOTOS_PER_POST } from "@/helpers/limits"
import { showToast } from "@/lib/toast"
import { getErrorMessage } from "@/services/api/errors"
import { uploadPhoto } from "@/services/photos/uploadPhoto"
import type { PhotoReference } from "@/types/api"

export interface PendingUpload {
	clientId: string
	uri: string
	/** From 0 to 1. */
	progress: number
	errorMessage: string | null
}

export interface PhotoUploads {
	photos: PhotoReference[]
	pendingUploads: PendingUpload[]
	/** True while an upload is running or has failed. The form must not be sent then. */
	isIncomplete: boolean
	maxCount: number
	remainingCount: number
	addFiles: (uris: string[]) => void
	retryUpload: (clientId: string) => void
	cancelUpload: (clientId: string) => void
	removePhoto: (photoId: string) => void
}

/** Uploads files one at a time, and appends each finished one to `photos` through `onChange`. */
export function usePhotoUploads(
	photos: PhotoReference[],
	onChange: (photos: PhotoReference[]) => void,
	maxCount = MAX_PHOTOS_PER_POST,
): PhotoUploads {
	const { t } = useTranslation()
	const { api } = useSession()
	const { photoTransfer } = useServices()
	const [pendingUploads, setPendingUploads] = useState<PendingUpload[]>([])
	const remainingCount = Math.max(maxCount - photos.length - pendingUploads.length, 0)

	function updateUpload(clientId: string, changes: Partial<PendingUpload>) {
		setPendingUploads((uploads) =>
			uploads.map((upload) => (upload.clientId === clientId ? { ...upload, ...changes } : upload)),
		)
	}

	function removeUpload(clientId: string) {
		setPendingUploads((uploads) => uploads.filter((upload) => upload.clientId !== clientId))
	}

	function addFiles(uris: string[]) {
		// Not every Android picker enforces a selection limit.
		if (uris.length > remainingCount) showToast(t("photos.limit", { count: maxCount }), "error")
		const newUploads = uris
			.slice(0, remainingCount)
			.map((uri) => ({ clientId: randomUUID(), uri, progress: 0, errorMessage: null }))
		setPendingUploads((uploads) => [...uploads, ...newUploads])
	}

	const appendPhoto = useEffectEvent((photo: PhotoReference) => onChange([...photos, photo]))
	const { clientId, uri } = pendingUploads.find((upload) => !upload.errorMessage) ?? {}

	useEffect(() => {
		if (!clientId || !uri) return
		const controller = new AbortController()
		const { signal } = controller
		const onProgress = (progress: number) => updateUpload(clientId, { progress })

		uploadPhoto(api, photoTransfer, { uri, clientId, signal, onProgress }).then(
			(photo) => {
				if (signal.aborted) return
				appendPhoto(photo)
				removeUpload(clientId)
			},
			(error: unknown) => {
				if (!signal.aborted) updateUpload(clientId, { errorMessage: getErrorMessage(error) })
			},
		)
		return () => controller.abort()
	}, [api, photoTransfer, clientId, uri])

	return {
		photos,
		pendingUploads,
		isIncomplete: pendingUploads.length > 0,
		maxCount,
		remainingCount,
		addFiles,
		retryUpload: (id) => updateUpload(id, { progress: 0, errorMessage: null }),
		cancelUpload: removeUpload,
		removePhoto: (photoId) => onChange(photos.filter((photo) => photo.id !== photoId)),
	}
}
