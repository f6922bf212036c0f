import { clsx } from "clsx"
import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import type { PendingUpload } from "@/hooks/usePhotoUploads"

const MIN_VISIBLE_PERCENT = 8

interface PendingUploadTileProps {
	upload: PendingUpload
	onRetry: () => void
}

export function PendingUploadTile({ upload, onRetry }: PendingUploadTileProps) {
	const { t } = useTranslation()
	const percent = Math.round(upload.progress * 100)

	return (
		<View
			className={clsx(
				"h-20 justify-end overflow-hidden rounded-field bg-border",
				// The remove button's touch area would cover the middle of a narrower retry button.
				upload.errorMessage ? "w-28" : "w-20",
			)}
		>
			<Image
				accessibilityLabel=""
				source={upload.uri}
				cachePolicy="none"
				style={StyleSheet.absoluteFill}
			/>
			{upload.errorMessage ? (
				<Pressable
					role="button"
					onPress={() => onRetry()}
					className="flex-1 justify-end overflow-hidden rounded-field border-2 border-danger active:opacity-70"
				>
					<AppText variant="smallStrong" color="danger" className="bg-danger-tint p-1 text-center">
						{t("common.retry")}
					</AppText>
				</Pressable>
			) : (
				<View
					accessible
					role="progressbar"
					aria-label={t("photos.uploading")}
					aria-valuemin={0}
					aria-valuemax={100}
					aria-valuenow={percent}
					className="flex-1 justify-end bg-black/35 p-2.5"
				>
					<View className="h-2.5 rounded-full bg-surface p-0.5">
						<View
							className="h-full rounded-full bg-primary"
							style={{ width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }}
						/>
					</View>
				</View>
			)}
		</View>
	)
}
