import { zodResolver } from "@hookform/resolvers/zod"
import { isEqual, omit } from "es-toolkit"
import { randomUUID } from "expo-crypto"
import { useEffect, useEffectEvent } from "react"
import { useForm, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
	buildAnnouncementSchema,
	toAnnouncementUpdate,
	type AnnouncementFormValues,
} from "@/helpers/announcementForm"
import type { ApiClient } from "@/services/api/client"
import type { ApiResult } from "@/services/api/unwrap"
import { updateIfOutdated } from "@/services/api/updateIfOutdated"
import type { AnnouncementEntity, AnnouncementUpdate } from "@/types/api"
import { useFormDraft } from "./useFormDraft"
import { useMutation } from "./useMutation"
import { useNameDisclosure } from "./useNameDisclosure"

export interface AnnouncementDraft {
	clientId: string
	/** True once a request with `clientId` may have reached the server. */
	wasSubmitted: boolean
	values: AnnouncementFormValues
}

export interface AnnouncementFormOptions {
	/** The announcement to edit, or null for a new one. */
	announcement: AnnouncementEntity | null
	/** The values without the user's changes. */
	initialValues: AnnouncementFormValues
	draft: AnnouncementDraft | null
	onDraftChange: (draft: AnnouncementDraft | null) => void
	onSaved: () => void
}

interface AnnouncementFormState {
	control: Control<AnnouncementFormValues>
	isPollLocked: boolean
	isSaving: boolean
	submitForm: () => Promise<void>
}

function updateAnnouncement(
	api: ApiClient,
	id: string,
	body: AnnouncementUpdate,
): Promise<ApiResult<AnnouncementEntity>> {
	return api.PUT("/announcements/{announcement_id}", {
		params: { path: { announcement_id: id } },
		body,
	})
}

export function useAnnouncementForm({
	announcement,
	initialValues,
	draft,
	onDraftChange,
	onSaved,
}: AnnouncementFormOptions): AnnouncementFormState {
	const { t } = useTranslation()
	const confirmDisclosure = useNameDisclosure()
	const isPollLocked = !!announcement?.poll?.voterCount
	const form = useForm({
		resolver: zodResolver(buildAnnouncementSchema(t)),
		defaultValues: draft?.values ?? initialValues,
	})

	function buildDraft(values: AnnouncementFormValues): AnnouncementDraft {
		return draft ? { ...draft, values } : { clientId: randomUUID(), wasSubmitted: false, values }
	}

	useFormDraft(form, (values) =>
		onDraftChange(isEqual(values, initialValues) ? null : buildDraft(values)),
	)

	// A locked poll has no fields on screen, so the user could not correct earlier changes to it.
	const resetPoll = useEffectEvent(() => form.setValue("pollOptions", initialValues.pollOptions))
	useEffect(() => {
		if (isPollLocked) resetPoll()
	}, [isPollLocked])

	const { mutate, isMutating } = useMutation(
		async (api, values: AnnouncementFormValues) => {
			const body = toAnnouncementUpdate(values)
			if (announcement) {
				return updateAnnouncement(api, announcement.id, isPollLocked ? omit(body, ["poll"]) : body)
			}
			const { clientId, wasSubmitted } = buildDraft(values)
			onDraftChange({ clientId, wasSubmitted: true, values })
			const creation = api.POST("/announcements", { body: { ...body, clientId } })
			return updateIfOutdated(
				creation,
				() => wasSubmitted,
				(id) => updateAnnouncement(api, id, body),
			)
		},
		{
			onSuccess: () => {
				onDraftChange(null)
				onSaved()
			},
		},
	)

	const submitForm = form.handleSubmit(async (values) => {
		if (await confirmDisclosure(values.audience)) await mutate(values)
	})

	return { control: form.control, isPollLocked, isSaving: isMutating, submitForm }
}
