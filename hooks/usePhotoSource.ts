import type { ImageSource } from "expo-image"
import { useMemo } from "react"
import { useServices } from "@/contexts/ServicesContext"
import { useSession } from "@/contexts/SessionContext"

type PhotoSize = "thumbnail" | "full"

/** Returns the authorized source of a photo, which expo-image caches on disk by id and size. */
export function usePhotoSource(photoId: string, size: PhotoSize): ImageSource {
	const { apiUrl } = useServices()
	const { token } = useSession()

	return useMemo(
		() => ({
			uri: `${apiUrl}/photos/${photoId}${size === "thumbnail" ? "/thumbnail" : ""}`,
			headers: { Authorization: `Bearer ${token}` },
			cacheKey: `${photoId}-${size}`,
		}),
		[apiUrl, token, photoId, size],
	)
}
