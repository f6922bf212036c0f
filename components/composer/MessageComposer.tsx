import { clsx } from "clsx"
import * as Haptics from "expo-haptics"
import { useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"
import { PhotoUploadList } from "@/components/photos/PhotoUploadList"
import { FieldError } from "@/components/ui/FieldError"
import { getInputFontClass } from "@/components/ui/fontClasses"
import { IconButton } from "@/components/ui/IconButton"
import { useLanguage } from "@/contexts/LanguageContext"
import { useColors } from "@/contexts/ThemeContext"
import { MAX_MESSAGE_LENGTH } from "@/helpers/limits"
import { usePhotoPicker } from "@/hooks/usePhotoPicker"
import { usePhotoUploads } from "@/hooks/usePhotoUploads"
import { useDraft, useTextDraft } from "@/hooks/useStoredValue"
import type { PhotoReference } from "@/types/api"

// With larger text, the placeholder alone would cover a quarter of a small screen.
const MAX_FONT_SCALE = 1.5

export interface ComposerContent {
	text: string
	photo?: PhotoReference
}

interface MessageComposerProps {
	/** The id of the conversation or post. */
	draftId: string
	/** Also the name that screen readers announce. */
	placeholder: string
	/** Resolves to whether the write was queued. The draft is kept otherwise. */
	onSend: (content: ComposerContent) => Promise<boolean>
}

/** The `footer` of a screen with messages or comments. */
export function MessageComposer({ draftId, placeholder, onSend }: MessageComposerProps) {
	const { t } = useTranslation()
	const colors = useColors()
	const language = useLanguage()
	const [draft, setDraft] = useTextDraft(draftId)
	const [photo, setPhoto] = useDraft<PhotoReference>(`photo:${draftId}`)
	const uploads = usePhotoUploads(photo ? [photo] : [], ([next]) => setPhoto(next ?? null), 1)
	const { openPicker, pickerSheet } = usePhotoPicker(uploads)
	// State would not stop a second tap that comes before the next render.
	const isSending = useRef(false)
	const latestDraft = useRef(draft)

	useEffect(() => {
		latestDraft.current = draft
	}, [draft])

	const text = draft.trim()
	const isTooLong = text.length > MAX_MESSAGE_LENGTH
	const canSend = (text !== "" || !!photo) && !isTooLong && !uploads.isIncomplete

	async function handleSend() {
		if (isSending.current) return
		isSending.current = true
		try {
			if (!(await onSend({ text, photo: photo ?? undefined }))) return
			// Queueing can wait behind a sync, and the user may have typed more by then.
			setDraft(latestDraft.current.replace(draft, ""))
			setPhoto(null)
			void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
		} finally {
			isSending.current = false
		}
	}

	return (
		<View className="gap-2">
			{uploads.remainingCount === 0 && <PhotoUploadList uploads={uploads} />}
			{isTooLong && (
				<FieldError message={t("validation.tooLong", { maxLength: MAX_MESSAGE_LENGTH })} />
			)}
			<View className="flex-row items-end gap-2">
				<IconButton icon="image-outline" label={t("photos.attach")} onPress={openPicker} />
				<TextInput
					multiline
					aria-label={placeholder}
					placeholder={placeholder}
					placeholderTextColor={colors.muted}
					cursorColor={colors.primary}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					textAlignVertical="center"
					value={draft}
					onChangeText={setDraft}
					className={clsx(
						"max-h-36 min-h-11 min-w-0 flex-1 rounded-[22px] bg-background px-4 py-[11px] text-foreground",
						getInputFontClass(language),
					)}
				/>
				<IconButton
					variant="primary"
					icon="arrow-up"
					label={t("common.send")}
					disabled={!canSend}
					onPress={handleSend}
				/>
			</View>
			{pickerSheet}
		</View>
	)
}
