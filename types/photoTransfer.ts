export interface PhotoTransfer {
	/** Sends `request` with the file at `uri` as its body. `onProgress` gets values from 0 to 1. */
	uploadFile: (
		uri: string,
		request: Request,
		onProgress: (progress: number) => void,
	) => Promise<Response>
	/** Deletes the copies that picking and resizing photos leave on the device. */
	deleteTemporaryFiles: () => Promise<void>
}
