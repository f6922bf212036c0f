import { Directory, File, Paths } from "expo-file-system"
import type { PhotoTransfer } from "@/types/photoTransfer"

/** The cache directories of expo-image-picker and expo-image-manipulator. */
const TEMPORARY_DIRECTORIES = ["ImagePicker", "ImageManipulator"]

export const photoTransfer: PhotoTransfer = {
	async uploadFile(uri, request, onProgress) {
		const { body, status } = await new File(uri).upload(request.url, {
			headers: Object.fromEntries(request.headers),
			signal: request.signal,
			// A background session on iOS waits for a connection instead of failing.
			sessionType: "foreground",
			onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
		})
		return new Response(body, { status })
	},

	async deleteTemporaryFiles() {
		for (const name of TEMPORARY_DIRECTORIES) {
			const directory = new Directory(Paths.cache, name)
			if (directory.exists) directory.delete()
		}
	},
}
