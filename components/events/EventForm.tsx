import { zodResolver } from "@hookform/resolvers/zod"
import { randomUUID } from "expo-crypto"
import { useState, type ReactNode } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { RestoredDraftNotice } from "@/components/posts/RestoredDraftNotice"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { FieldError } from "@/components/ui/FieldError"
import { FormScreen } from "@/components/ui/FormScreen"
import {
	buildEventSchema,
	toEventUpdate,
	type EventDraft,
	type EventFormValues,
} from "@/helpers/eventForm"
import { useAudienceSize } from "@/hooks/useAudienceSize"
import { useFormDraft } from "@/hooks/useFormDraft"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { useNameDisclosure } from "@/hooks/useNameDisclosure"
import { getErrorMessage } from "@/services/api/errors"
import type { EventEntity, EventUpdate } from "@/types/api"
import { EventAudienceFields } from "./EventAudienceFields"
import { EventDetailFields } from "./EventDetailFields"
import { TaskFields } from "./TaskFields"

interface EventFormProps {
	header: ReactNode
	/** Null for a new event. */
	event: EventEntity | null
	initialValues: EventFormValues
	draft: EventDraft | null
	onDraftChange: (draft: EventDraft) => void
	onDiscardDraft: () => void
	onSaved: (event: EventEntity) => void
}

export function EventForm({
	header,
	event,
	initialValues,
	draft,
	onDraftChange,
	onDiscardDraft,
	onSaved,
}: EventFormProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const confirmDisclosure = useNameDisclosure()
	const [isDraftRestored] = useState(!!draft)
	const [clientId] = useState(() => draft?.clientId ?? randomUUID())
	const form = useForm({
		defaultValues: draft?.values ?? initialValues,
		resolver: zodResolver(buildEventSchema(t)),
	})
	useFormDraft(form, (values) => onDraftChange({ clientId, values }))
	const familyCount = useAudienceSize(useWatch({ control: form.control, name: "audience" }))

	const { mutate, isMutating } = useMutation(
		(api, body: EventUpdate) =>
			event
				? api.PUT("/events/{event_id}", { params: { path: { event_id: event.id } }, body })
				: api.POST("/events", { body: { ...body, clientId } }),
		{
			onSuccess: onSaved,
			onError: (error) => form.setError("root", { message: getErrorMessage(error) }),
		},
	)

	async function saveEvent(values: EventFormValues) {
		if (await confirmDisclosure(values.audience)) await mutate(toEventUpdate(values))
	}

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
						loading={isMutating}
						disabled={!isOnline}
						onPress={form.handleSubmit(saveEvent)}
					/>
				</>
			}
		>
			{isDraftRestored && <RestoredDraftNotice onDiscard={onDiscardDraft} />}
			<EventDetailFields form={form} />
			<EventAudienceFields control={form.control} savedAudience={event?.audience} />
			<TaskFields control={form.control} savedTasks={event?.tasks ?? []} />
		</FormScreen>
	)
}
