import type { PhotoTransfer } from "@/types/photoTransfer"

export const browserPhotoTransfer: PhotoTransfer = {
	async uploadFile(uri, request, onProgress) {
		const file = await (await fetch(uri)).blob()

		// `fetch` reports no upload progress.
		return new Promise((resolve, reject) => {
			const xhr = new XMLHttpRequest()
			xhr.open(request.method, request.url)
			request.headers.forEach((value, name) => xhr.setRequestHeader(name, value))
			request.signal.addEventListener("abort", () => xhr.abort())
			xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total)
			xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }))
			xhr.onerror = xhr.onabort = ({ type }) => reject(new Error(`The upload ended with ${type}.`))
			xhr.send(file)
		})
	},

	// A browser keeps picked photos in memory only.
	deleteTemporaryFiles: async () => {},
}
