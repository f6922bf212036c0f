import type { ApiClient } from "@/services/api/client"
import { ApiError } from "@/services/api/errors"
import { unwrap } from "@/services/api/unwrap"
import type { PhotoReference } from "@/types/api"
import type { PhotoTransfer } from "@/types/photoTransfer"
import { resizeImage } from "./resizeImage"

interface UploadOptions {
	uri: string
	clientId: string
	signal: AbortSignal
	onProgress: (progress: number) => void
}

/** Resizes and uploads the file at `uri`. Every failure is an `ApiError`. */
export async function uploadPhoto(
	api: ApiClient,
	photoTransfer: PhotoTransfer,
	{ uri, clientId, signal, onProgress }: UploadOptions,
): Promise<PhotoReference> {
	const resizedUri = await resizeImage(uri).catch((cause: unknown) => {
		const message = `The file cannot be decoded as an image: ${String(cause)}`
		throw new ApiError(422, { code: "invalid_image", message, fields: {} })
	})

	return unwrap(
		api.POST("/photos", {
			params: { query: { clientId } },
			headers: { "Content-Type": "image/jpeg" },
			signal,
			fetch: (request) => photoTransfer.uploadFile(resizedUri, request, onProgress),
		}),
	)
}
