import type { FileSharing } from "@/types/fileSharing"

/** Saves the file as a browser download instead of opening a share sheet. */
export const browserFileSharing: FileSharing = {
	async shareRemoteFile({ url, headers, name }) {
		const response = await fetch(url, { headers })
		if (!response.ok) throw new Error(`The download of ${name} got status ${response.status}.`)

		const link = document.createElement("a")
		link.href = URL.createObjectURL(await response.blob())
		link.download = name
		link.click()
		URL.revokeObjectURL(link.href)
	},

	// A browser keeps the response in memory only.
	deleteTemporaryFiles: async () => {},
}
