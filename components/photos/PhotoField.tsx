import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { usePhotoPicker } from "@/hooks/usePhotoPicker"
import type { PhotoUploads } from "@/hooks/usePhotoUploads"
import { PhotoUploadList } from "./PhotoUploadList"

interface PhotoFieldProps {
	uploads: PhotoUploads
}

export function PhotoField({ uploads }: PhotoFieldProps) {
	const { t } = useTranslation()
	const { openPicker, pickerSheet } = usePhotoPicker(uploads)
	const photoCount = uploads.photos.length + uploads.pendingUploads.length

	return (
		<View className="gap-2">
			{photoCount > 0 && (
				<>
					<AppText variant="captionStrong">
						{t("photos.selectedCount", { photoCount, maxCount: uploads.maxCount })}
					</AppText>
					<PhotoUploadList uploads={uploads} />
				</>
			)}
			<Button
				variant="secondary"
				icon="image-outline"
				label={t("photos.add")}
				onPress={openPicker}
			/>
			{pickerSheet}
		</View>
	)
}
