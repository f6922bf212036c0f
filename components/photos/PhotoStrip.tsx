import { clamp } from "es-toolkit"
import { Text, View } from "react-native"
import type { PhotoReference } from "@/types/api"
import { PhotoLink } from "./PhotoLink"

const MAX_VISIBLE_COUNT = 3
const STRIP_ASPECT_RATIO = 2.2
const MIN_SINGLE_ASPECT_RATIO = 1

interface PhotoStripProps {
	photos: PhotoReference[]
}

/** One row with the first photos, and the number of those that do not fit. */
export function PhotoStrip({ photos }: PhotoStripProps) {
	const [firstPhoto] = photos
	if (!firstPhoto) return null

	const overflowCount = photos.length - MAX_VISIBLE_COUNT
	const aspectRatio =
		photos.length > 1
			? STRIP_ASPECT_RATIO
			: clamp(firstPhoto.width / firstPhoto.height, MIN_SINGLE_ASPECT_RATIO, STRIP_ASPECT_RATIO)

	return (
		<View className="w-full flex-row gap-0.5 overflow-hidden rounded-field" style={{ aspectRatio }}>
			{photos.slice(0, MAX_VISIBLE_COUNT).map((photo, index) => (
				<PhotoLink
					key={photo.id}
					photo={photo}
					photos={photos}
					className={index === 0 ? "flex-[2]" : "flex-1"}
				>
					{index === MAX_VISIBLE_COUNT - 1 && overflowCount > 0 && (
						<View className="absolute inset-0 items-center justify-center bg-black/55">
							<Text className="font-extrabold text-lg text-white">+{overflowCount}</Text>
						</View>
					)}
				</PhotoLink>
			))}
		</View>
	)
}
