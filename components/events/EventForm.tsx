import { useState, type ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { RestoredDraftNotice } from "@/components/posts/RestoredDraftNotice"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { FieldError } from "@/components/ui/FieldError"
import { FormScreen } from "@/components/ui/FormScreen"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useAudienceSize } from "@/hooks/useAudienceSize"
import { useEventForm, type EventFormOptions } from "@/hooks/useEventForm"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useProfile } from "@/hooks/useProfile"
import { CoOrganizerField } from "./CoOrganizerField"
import { DeadlineField } from "./DeadlineField"
import { EventAudienceFields } from "./EventAudienceFields"
import { EventDetailFields } from "./EventDetailFields"
import { TaskFields } from "./TaskFields"

interface EventFormProps extends EventFormOptions {
	header: ReactNode
	onDiscardDraft: () => void
}

export function EventForm({ header, onDiscardDraft, ...options }: EventFormProps) {
	const { t } = useTranslation()
	const { event, draft } = options
	const isOnline = useIsOnline()
	const profile = useProfile()
	const [isDraftRestored] = useState(!!draft)
	const { form, isSaving, submitForm } = useEventForm(options)
	const familyCount = useAudienceSize(useWatch({ control: form.control, name: "audience" }))
	const isAuthor = !event || event.author?.id === profile.id

	const { root: serverError, ...fieldErrors } = form.formState.errors
	const hasFieldErrors = form.formState.isSubmitted && Object.keys(fieldErrors).length > 0
	const inviteLabel = familyCount
		? t("events.editor.inviteFamilies", { count: familyCount })
		: t("events.editor.invite")

	return (
		<FormScreen
			header={header}
			banner={<OfflineNotice variant="strip" message={t("events.editor.offline")} />}
			footer={
				<>
					<FieldError
						message={hasFieldErrors ? t("events.editor.invalid") : serverError?.message}
					/>
					<Button
						label={event ? t("common.save") : inviteLabel}
						loading={isSaving}
						disabled={!isOnline}
						onPress={submitForm}
					/>
				</>
			}
		>
			{isDraftRestored && <RestoredDraftNotice onDiscard={onDiscardDraft} />}
			<EventDetailFields form={form} />
			{isAuthor && <EventAudienceFields control={form.control} savedAudience={event?.audience} />}
			<TaskFields form={form} savedTasks={event?.tasks ?? []} />
			<SectionTitle title={t("common.moreActions")} />
			<ListCard>
				<DeadlineField control={form.control} />
				{isAuthor && <CoOrganizerField control={form.control} />}
			</ListCard>
		</FormScreen>
	)
}
