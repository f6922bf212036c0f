import { zodResolver } from "@hookform/resolvers/zod"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
	buildEventSchema,
	mergeAddedTasks,
	toEventUpdate,
	type EventDraft,
	type EventFormValues,
} from "@/helpers/eventForm"
import { getErrorMessage } from "@/services/api/errors"
import { updateIfOutdated } from "@/services/api/updateIfOutdated"
import type { EventEntity } from "@/types/api"
import { useFormDraft } from "./useFormDraft"
import { useMutation } from "./useMutation"
import { useNameDisclosure } from "./useNameDisclosure"

export interface EventFormOptions {
	/** Null for a new event. */
	event: EventEntity | null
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
	const confirmDisclosure = useNameDisclosure()
	const [clientId] = useState(() => draft?.clientId ?? randomUUID())
	const currentTasks = event?.tasks ?? []
	const [initialTaskIds] = useState(draft?.initialTaskIds ?? currentTasks.map(({ id }) => id))
	const wasSubmitted = !!draft?.wasSubmitted
	const form = useForm({
		defaultValues: draft?.values ?? initialValues,
		resolver: zodResolver(buildEventSchema(t)),
	})
	useFormDraft(form, (values) => onDraftChange({ clientId, wasSubmitted, initialTaskIds, values }))

	const { mutate, isMutating } = useMutation(
		async (api, values: EventFormValues) => {
			const addedTasks = currentTasks.filter(({ id }) => !initialTaskIds.includes(id))
			const body = toEventUpdate(mergeAddedTasks(values, addedTasks))
			const updateEvent = (id: string) =>
				api.PUT("/events/{event_id}", { params: { path: { event_id: id } }, body })
			if (event) return updateEvent(event.id)

			onDraftChange({ clientId, wasSubmitted: true, initialTaskIds, values })
			const creation = api.POST("/events", { body: { ...body, clientId } })
			return updateIfOutdated(creation, () => wasSubmitted, updateEvent)
		},
		{
			onSuccess: onSaved,
			onError: (error) => form.setError("root", { message: getErrorMessage(error) }),
		},
	)

	const submitForm = form.handleSubmit(async (values) => {
		if (await confirmDisclosure(values.audience)) await mutate(values)
	})

	return { form, isSaving: isMutating, submitForm }
}
