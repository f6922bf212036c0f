import { Image } from "expo-image"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { Notice } from "@/components/ui/Notice"
import { Spinner } from "@/components/ui/Spinner"
import { fitSize, type Size } from "@/helpers/zoom"
import { usePhotoSource } from "@/hooks/usePhotoSource"
import type { PhotoReference } from "@/types/api"
import { PhotoImage } from "./PhotoImage"
import { ZoomableView } from "./ZoomableView"

interface GalleryPageProps {
	photo: PhotoReference
	label: string
	viewport: Size
	onZoomChange: (isZoomed: boolean) => void
}

/** Shows the cached thumbnail until the full photo covers it. */
export function GalleryPage({ photo, label, viewport, onZoomChange }: GalleryPageProps) {
	const { t } = useTranslation()
	const source = usePhotoSource(photo.id, "full")
	const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading")

	return (
		<View>
			<ZoomableView
				viewport={viewport}
				content={fitSize(photo, viewport)}
				onZoomChange={onZoomChange}
			>
				<PhotoImage photo={photo} className="flex-1" />
				{status !== "failed" && (
					<Image
						accessible
						accessibilityLabel={label}
						source={source}
						// A copy downscaled to the view would be blurred when zoomed.
						allowDownscaling={false}
						draggable={false}
						onLoad={() => setStatus("loaded")}
						onError={() => setStatus("failed")}
						style={StyleSheet.absoluteFill}
					/>
				)}
			</ZoomableView>
			<View className="absolute inset-x-4 bottom-12">
				{status === "loading" && <Spinner />}
				{status === "failed" && (
					<Notice
						tone="warning"
						icon="cloud-offline"
						message={t("photos.loadFailed")}
						action={{ label: t("common.retry"), onPress: () => setStatus("loading") }}
					/>
				)}
			</View>
		</View>
	)
}
