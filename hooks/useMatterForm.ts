import { zodResolver } from "@hookform/resolvers/zod"
import { isEqual } from "es-toolkit"
import { randomUUID } from "expo-crypto"
import { useForm, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from "@/helpers/limits"
import { buildRequiredTextSchema, buildTextSchema } from "@/helpers/validation"
import type { ApiClient } from "@/services/api/client"
import type { ApiResult } from "@/services/api/unwrap"
import { updateIfOutdated } from "@/services/api/updateIfOutdated"
import type { CouncilEntity, CouncilMatterEntity } from "@/types/api"
import { useFormDraft } from "./useFormDraft"
import { useMutation } from "./useMutation"
import { useNameDisclosure } from "./useNameDisclosure"

type MatterValues = Pick<CouncilMatterEntity, "title" | "description">

export interface MatterDraft {
	clientId: string
	values: MatterValues
}

export interface MatterFormOptions {
	council: CouncilEntity
	/** The matter to edit, or null for a new one. */
	matter: CouncilMatterEntity | null
	draft: MatterDraft | null
	onDraftChange: (draft: MatterDraft | null) => void
	onSaved: () => void
}

interface MatterFormState {
	control: Control<MatterValues>
	isSaving: boolean
	submitForm: () => Promise<void>
}

function getMatterValues(matter: CouncilMatterEntity | null): MatterValues {
	return { title: matter?.title ?? "", description: matter?.description ?? "" }
}

function updateMatter(
	api: ApiClient,
	matterId: string,
	body: MatterValues,
): Promise<ApiResult<CouncilMatterEntity>> {
	return api.PATCH("/council-matters/{matter_id}", {
		params: { path: { matter_id: matterId } },
		body,
	})
}

export function useMatterForm({
	council: { schoolId },
	matter,
	draft,
	onDraftChange,
	onSaved,
}: MatterFormOptions): MatterFormState {
	const { t } = useTranslation()
	const confirmDisclosure = useNameDisclosure()
	const savedValues = getMatterValues(matter)
	const schema = z.object({
		title: buildRequiredTextSchema(t, MAX_NAME_LENGTH),
		description: buildTextSchema(t, MAX_LONG_TEXT_LENGTH),
	})
	const form = useForm({
		resolver: zodResolver(schema),
		defaultValues: draft?.values ?? savedValues,
	})
	const getClientId = () => draft?.clientId ?? randomUUID()

	useFormDraft(form, (values) =>
		onDraftChange(isEqual(values, savedValues) ? null : { clientId: getClientId(), values }),
	)

	async function saveMatter(
		api: ApiClient,
		values: MatterValues,
	): Promise<ApiResult<CouncilMatterEntity>> {
		if (matter) return updateMatter(api, matter.id, values)

		const creation = api.POST("/council-matters", {
			body: { ...values, schoolId, clientId: getClientId() },
		})
		return updateIfOutdated(
			creation,
			(storedMatter) => !isEqual(getMatterValues(storedMatter), values),
			(id) => updateMatter(api, id, values),
		)
	}

	const { mutate, isMutating } = useMutation(saveMatter, { onSuccess: onSaved })
	const submitForm = form.handleSubmit(async (values) => {
		if (await confirmDisclosure({ schoolId })) await mutate(values)
	})

	return { control: form.control, isSaving: isMutating, submitForm }
}
