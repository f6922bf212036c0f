import { View } from "react-native"
import type { GalleryPhoto, PhotoReference } from "@/types/api"
import { PhotoLink } from "./PhotoLink"
import { RemovePhotoButton } from "./RemovePhotoButton"

interface PhotoGridProps {
	photos: (PhotoReference & Partial<GalleryPhoto>)[]
	/** Adds a button to each photo that has `canRemove`. */
	onRemove?: (photoId: string) => void
}

export function PhotoGrid({ photos, onRemove }: PhotoGridProps) {
	return (
		<View className="-m-0.5 flex-row flex-wrap">
			{photos.map((photo, index) => (
				<View key={photo.id} className="w-[33.33%] p-0.5">
					<PhotoLink photo={photo} photos={photos} className="aspect-square rounded-xl" />
					{photo.canRemove && onRemove && (
						<RemovePhotoButton index={index} onPress={() => onRemove(photo.id)} />
					)}
				</View>
			))}
		</View>
	)
}
