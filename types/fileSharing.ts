export interface RemoteFile {
	url: string
	headers: Record<string, string>
	name: string
	mimeType: string
}

export interface FileSharing {
	/** Downloads `file` in place of the previous download, and opens the share sheet. */
	shareRemoteFile: (file: RemoteFile) => Promise<void>
	/** Deletes the last download. */
	deleteTemporaryFiles: () => Promise<void>
}
