import { useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { PhotoField } from "@/components/photos/PhotoField"
import { AudiencePicker } from "@/components/posts/AudiencePicker"
import { RestoredDraftNotice } from "@/components/posts/RestoredDraftNotice"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { FormScreen } from "@/components/ui/FormScreen"
import { FormTextField } from "@/components/ui/FormTextField"
import { Notice } from "@/components/ui/Notice"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useAnnouncementForm, type AnnouncementFormOptions } from "@/hooks/useAnnouncementForm"
import { useAudienceSize } from "@/hooks/useAudienceSize"
import { useIsOnline } from "@/hooks/useIsOnline"
import { usePhotoUploads } from "@/hooks/usePhotoUploads"
import { CollectionFields } from "./CollectionFields"
import { PollFields } from "./PollFields"

interface AnnouncementFormProps extends AnnouncementFormOptions {
	title: string
	onDiscardDraft: () => void
}

export function AnnouncementForm({ title, onDiscardDraft, ...options }: AnnouncementFormProps) {
	const { t } = useTranslation()
	const { announcement, draft } = options
	const isOnline = useIsOnline()
	const [isDraftRestored] = useState(!!draft)
	const { control, isPollLocked, isSaving, submitForm } = useAnnouncementForm(options)
	const { field: audience, fieldState: audienceState } = useController({
		control,
		name: "audience",
	})
	const { field: photos } = useController({ control, name: "photos" })
	const uploads = usePhotoUploads(photos.value, photos.onChange)
	const familyCount = useAudienceSize(audience.value)
	const publishLabel =
		familyCount === undefined
			? t("announcements.publish")
			: t("announcements.publishTo", { count: familyCount })

	return (
		<FormScreen
			header={<ScreenHeader variant="close" title={title} />}
			banner={<OfflineNotice variant="strip" message={t("announcements.offline")} />}
			footer={
				<Button
					label={announcement ? t("common.save") : publishLabel}
					loading={isSaving}
					disabled={!isOnline || uploads.isIncomplete}
					onPress={submitForm}
				/>
			}
		>
			{isDraftRestored && <RestoredDraftNotice onDiscard={onDiscardDraft} />}
			<Card className="gap-3">
				<FormTextField
					control={control}
					name="text"
					label={t("announcements.textLabel")}
					placeholder={t("announcements.textPlaceholder")}
					multiline
				/>
				<PhotoField uploads={uploads} />
			</Card>
			{isPollLocked ? (
				<Notice icon="lock-closed" message={t("errors.poll_locked")} />
			) : (
				<PollFields control={control} />
			)}
			<CollectionFields
				control={control}
				isRemovable={!announcement?.collection?.payments.length}
			/>
			<SectionTitle title={t("announcements.audienceTitle")} />
			<AudiencePicker
				value={audience.value}
				onChange={audience.onChange}
				savedAudience={announcement?.audience}
				error={audienceState.error?.message}
			/>
		</FormScreen>
	)
}
