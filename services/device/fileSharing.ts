import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import type { FileSharing } from "@/types/fileSharing"

const getDownloadDirectory = (): Directory => new Directory(Paths.cache, "FileSharing")

export const fileSharing: FileSharing = {
	async shareRemoteFile({ url, headers, name, mimeType }) {
		const directory = getDownloadDirectory()
		directory.create({ overwrite: true })
		try {
			const file = await File.downloadFileAsync(url, new File(directory, name), { headers })
			// On Android this resolves before the receiving app has read the file, which must remain.
			await shareAsync(file.uri, { mimeType })
		} catch (error) {
			await fileSharing.deleteTemporaryFiles()
			throw error
		}
	},

	async deleteTemporaryFiles() {
		const directory = getDownloadDirectory()
		if (directory.exists) directory.delete()
	},
}
