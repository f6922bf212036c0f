import { zodResolver } from "@hookform/resolvers/zod"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useConfirm } from "@/contexts/ConfirmContext"
import {
	buildEventSchema,
	toEventUpdate,
	type EventDraft,
	type EventFormValues,
} from "@/helpers/eventForm"
import { mergeEventEdits } from "@/helpers/eventMerge"
import { getErrorMessage } from "@/services/api/errors"
import { updateIfOutdated } from "@/services/api/updateIfOutdated"
import type { EventEntity } from "@/types/api"
import { useFormDraft } from "./useFormDraft"
import { useMutation } from "./useMutation"
import { useNameDisclosure } from "./useNameDisclosure"

export interface EventFormOptions {
	/** Null for a new event. */
	event: EventEntity | null
	/** For an existing event, its current values, which can change while the form is open. */
	initialValues: EventFormValues
	draft: EventDraft | null
	onDraftChange: (draft: EventDraft) => void
	onSaved: (event: EventEntity) => void
}

interface EventFormState {
	form: UseFormReturn<EventFormValues>
	isSaving: boolean
	submitForm: () => Promise<void>
}

export function useEventForm({
	event,
	initialValues,
	draft,
	onDraftChange,
	onSaved,
}: EventFormOptions): EventFormState {
	const { t } = useTranslation()
	const confirm = useConfirm()
	const confirmDisclosure = useNameDisclosure()
	const [clientId] = useState(() => draft?.clientId ?? randomUUID())
	const [baseValues] = useState(draft?.baseValues ?? initialValues)
	const wasSubmitted = !!draft?.wasSubmitted
	const form = useForm({
		defaultValues: draft?.values ?? initialValues,
		resolver: zodResolver(buildEventSchema(t)),
	})
	useFormDraft(form, (values) => onDraftChange({ clientId, wasSubmitted, baseValues, values }))

	const { mutate, isMutating } = useMutation(
		async (api, values: EventFormValues) => {
			const body = toEventUpdate(values)
			const updateEvent = (id: string) =>
				api.PUT("/events/{event_id}", {
					params: { path: { event_id: id } },
					body: { ...body, baseRevision: event?.revision },
				})
			if (event) return updateEvent(event.id)

			onDraftChange({ clientId, wasSubmitted: true, baseValues, values })
			const creation = api.POST("/events", { body: { ...body, clientId } })
			return updateIfOutdated(creation, () => wasSubmitted, updateEvent)
		},
		{
			onSuccess: onSaved,
			onError: (error) => form.setError("root", { message: getErrorMessage(error) }),
		},
	)

	const confirmOverwrite = () =>
		confirm({
			title: t("events.editor.conflictTitle"),
			message: t("events.editor.conflictMessage"),
			confirmLabel: t("common.save"),
		})

	const submitForm = form.handleSubmit(async (own) => {
		const { values, hasConflict } = event
			? mergeEventEdits({ base: baseValues, own, stored: initialValues })
			: { values: own, hasConflict: false }
		if (hasConflict && !(await confirmOverwrite())) return
		if (await confirmDisclosure(values.audience)) await mutate(values)
	})

	return { form, isSaving: isMutating, submitForm }
}
