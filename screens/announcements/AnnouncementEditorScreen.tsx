import { useState } from "react"
import { useTranslation } from "react-i18next"
import { AnnouncementForm } from "@/components/announcements/AnnouncementForm"
import { MissingAnnouncementState } from "@/components/announcements/MissingAnnouncementState"
import { NoClassState } from "@/components/posts/NoClassState"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { buildNewAnnouncementValues, toAnnouncementFormValues } from "@/helpers/announcementForm"
import type { AnnouncementDraft } from "@/hooks/useAnnouncementForm"
import { useDefaultAudience } from "@/hooks/useDefaultAudience"
import { useEntity } from "@/hooks/useEntities"
import { useDraft } from "@/hooks/useStoredValue"
import { showToast } from "@/lib/toast"
import type { RootScreenProps } from "@/types/navigation"

export function AnnouncementEditorScreen({
	route,
	navigation,
}: RootScreenProps<"AnnouncementEditor">) {
	const { t } = useTranslation()
	const announcementId = route.params?.announcementId
	const announcement = useEntity("announcement", announcementId)
	const defaultAudience = useDefaultAudience()
	const [draft, setDraft] = useDraft<AnnouncementDraft>(`announcement:${announcementId ?? "new"}`)
	const [formKey, setFormKey] = useState(0)

	const title = announcementId ? t("announcements.editTitle") : t("announcements.newTitle")
	const initialValues = announcementId
		? announcement && toAnnouncementFormValues(announcement)
		: defaultAudience && buildNewAnnouncementValues(defaultAudience)
	const isReading = initialValues === undefined || draft === undefined

	function handleDiscardDraft() {
		setDraft(null)
		setFormKey(formKey + 1)
	}

	function handleSaved() {
		if (!announcementId) showToast(t("announcements.published"), "success")
		if (navigation.isFocused()) navigation.goBack()
	}

	if (isReading || !initialValues) {
		return (
			<FormScreen header={<ScreenHeader variant="close" title={title} />}>
				<FirstLoadFallback isReading={isReading} skeleton="cards">
					{announcementId ? <MissingAnnouncementState /> : <NoClassState />}
				</FirstLoadFallback>
			</FormScreen>
		)
	}

	return (
		<AnnouncementForm
			key={formKey}
			title={title}
			announcement={announcement ?? null}
			initialValues={initialValues}
			draft={draft}
			onDraftChange={setDraft}
			onDiscardDraft={handleDiscardDraft}
			onSaved={handleSaved}
		/>
	)
}
