import { clsx } from "clsx"
import { Image } from "expo-image"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ViewProps } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import { useIsOnline } from "@/hooks/useIsOnline"
import { usePhotoSource } from "@/hooks/usePhotoSource"
import type { PhotoReference } from "@/types/api"

interface PhotoImageProps extends Pick<ViewProps, "className" | "style"> {
	photo: PhotoReference
}

/** A photo's thumbnail, cropped to the size that `className` or `style` gives. */
export function PhotoImage({ photo, className, style }: PhotoImageProps) {
	const { t } = useTranslation()
	const source = usePhotoSource(photo.id, "thumbnail")
	const isOnline = useIsOnline()
	// A failed download is tried again when the connection changes.
	const attemptKey = `${photo.id}:${isOnline}`
	const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null)
	const hasFailed = failedAttemptKey === attemptKey

	return (
		<View
			className={clsx("items-center justify-center overflow-hidden bg-border", className)}
			style={style}
		>
			<Icon name={hasFailed ? "cloud-offline-outline" : "image-outline"} size={24} color="muted" />
			{hasFailed ? (
				<AppText variant="small" color="muted" numberOfLines={2} className="px-1 text-center">
					{t("photos.notLoaded")}
				</AppText>
			) : (
				<Image
					accessibilityLabel=""
					source={source}
					recyclingKey={photo.id}
					cachePolicy="memory-disk"
					transition={150}
					onLoad={() => setFailedAttemptKey(null)}
					onError={() => setFailedAttemptKey(attemptKey)}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	)
}
