import { View } from "react-native"
import { FieldError } from "@/components/ui/FieldError"
import type { PhotoUploads } from "@/hooks/usePhotoUploads"
import { PendingUploadTile } from "./PendingUploadTile"
import { PhotoImage } from "./PhotoImage"
import { RemovePhotoButton } from "./RemovePhotoButton"

interface PhotoUploadListProps {
	uploads: PhotoUploads
}

export function PhotoUploadList({ uploads }: PhotoUploadListProps) {
	const { photos, pendingUploads } = uploads

	return (
		<View className="gap-2">
			<View className="flex-row flex-wrap gap-1.5">
				{photos.map((photo, index) => (
					<View key={photo.id}>
						<PhotoImage photo={photo} className="h-20 w-20 rounded-field" />
						<RemovePhotoButton index={index} onPress={() => uploads.removePhoto(photo.id)} />
					</View>
				))}
				{pendingUploads.map((upload, index) => (
					<View key={upload.clientId}>
						<PendingUploadTile
							upload={upload}
							onRetry={() => uploads.retryUpload(upload.clientId)}
						/>
						<RemovePhotoButton
							index={photos.length + index}
							onPress={() => uploads.cancelUpload(upload.clientId)}
						/>
					</View>
				))}
			</View>
			<FieldError message={pendingUploads.find((upload) => upload.errorMessage)?.errorMessage} />
		</View>
	)
}
