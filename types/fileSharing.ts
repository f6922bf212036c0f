export interface RemoteFile {
	url: string
	headers: Record<string, string>
	name: string
	mimeType: string
}

export interface FileSharing {
	/** Downloads `file`, opens the share sheet, and deletes the download when the sheet closes. */
	shareRemoteFile: (file: RemoteFile) => Promise<void>
	/** Deletes a download that remains because the app was terminated while sharing. */
	deleteTemporaryFiles: () => Promise<void>
}
