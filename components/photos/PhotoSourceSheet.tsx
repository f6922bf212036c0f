import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { DividedList } from "@/components/ui/DividedList"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import { Notice } from "@/components/ui/Notice"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { PhotoSource } from "@/services/photos/pickPhotos"

interface PhotoSourceSheetProps {
	visible: boolean
	onSelect: (source: PhotoSource) => void
	onClose: () => void
}

export function PhotoSourceSheet({ visible, onSelect, onClose }: PhotoSourceSheetProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()

	return (
		<BottomSheet visible={visible} title={t("photos.add")} onClose={onClose}>
			<OfflineNotice message={t("photos.needsConnection")} />
			<DividedList>
				<ListItem
					title={t("photos.library.open")}
					leading={<IconTile icon="images" tone="accent" />}
					disabled={!isOnline}
					onPress={() => onSelect("library")}
				/>
				<ListItem
					title={t("photos.camera.open")}
					leading={<IconTile icon="camera" />}
					disabled={!isOnline}
					onPress={() => onSelect("camera")}
				/>
			</DividedList>
			<Notice icon="shield-checkmark" message={t("photos.consentReminder")} />
		</BottomSheet>
	)
}
