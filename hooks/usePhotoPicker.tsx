import * as Linking from "expo-linking"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { PhotoSourceSheet } from "@/components/photos/PhotoSourceSheet"
import { useConfirm } from "@/contexts/ConfirmContext"
import { showToast } from "@/lib/toast"
import { pickPhotos, requestPhotoPermission, type PhotoSource } from "@/services/photos/pickPhotos"
import type { PhotoUploads } from "./usePhotoUploads"

interface PhotoPicker {
	openPicker: () => void
	/** The choice between camera and library. The caller renders it. */
	pickerSheet: ReactElement
}

export function usePhotoPicker({ maxCount, remainingCount, addFiles }: PhotoUploads): PhotoPicker {
	const { t } = useTranslation()
	const confirm = useConfirm()
	const [isOpen, setIsOpen] = useState(false)

	function openPicker() {
		if (remainingCount > 0) setIsOpen(true)
		else showToast(t("photos.limit", { count: maxCount }), "error")
	}

	async function explainDeniedPermission(source: PhotoSource) {
		const shouldOpenSettings = await confirm({
			title: t(`photos.${source}.deniedTitle`),
			message: t(`photos.${source}.deniedMessage`),
			confirmLabel: t("common.openSettings"),
			destructive: false,
		})
		if (shouldOpenSettings) await Linking.openSettings()
	}

	async function handleSelect(source: PhotoSource) {
		setIsOpen(false)
		try {
			if (await requestPhotoPermission(source)) addFiles(await pickPhotos(source, remainingCount))
			else await explainDeniedPermission(source)
		} catch {
			showToast(t(`photos.${source}.failed`), "error")
		}
	}

	return {
		openPicker,
		pickerSheet: (
			<PhotoSourceSheet visible={isOpen} onSelect={handleSelect} onClose={() => setIsOpen(false)} />
		),
	}
}
