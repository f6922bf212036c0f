import { zodResolver } from "@hookform/resolvers/zod"
import { isEqual } from "es-toolkit"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useForm, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { buildChildSchema, type ChildDetails, type ChildFormValues } from "@/helpers/childForms"
import type { ClassChoice } from "@/helpers/classChoice"
import { MAX_CHILDREN_PER_GUARDIAN } from "@/helpers/limits"
import { showToast } from "@/lib/toast"
import type { ApiClient } from "@/services/api/client"
import { unwrap, type ApiResult } from "@/services/api/unwrap"
import type { ChildInput, ChildWithPlacement } from "@/types/api"
import { useMutation } from "./useMutation"
import { useOwnChildren } from "./useOwnChildren"
import { useProfile } from "./useProfile"

export interface AddChildForm {
	control: Control<ChildFormValues, unknown, ChildDetails>
	isDirty: boolean
	isHidden: boolean
	isSubmitting: boolean
	result: ChildWithPlacement | null
	setIsHidden: (isHidden: boolean) => void
	submitChild: (schoolId: string, choice: ClassChoice) => Promise<unknown>
}

/** Updates the child first, so that `hidden` is in effect before another class gets a request. */
async function updateChildAndClass(
	api: ApiClient,
	childId: string,
	{ firstName, lastName, birthDate, hidden, ...placementInput }: ChildInput,
): Promise<ApiResult<ChildWithPlacement>> {
	const params = { path: { child_id: childId } }
	const child = await unwrap(
		api.PATCH("/children/{child_id}", { params, body: { firstName, lastName, birthDate, hidden } }),
	)
	// For an unchanged class, the server returns the existing placement.
	const result = await api.POST("/children/{child_id}/placements", {
		params,
		body: { ...placementInput, clientId: randomUUID() },
	})
	return { ...result, data: result.data && { child, placement: result.data } }
}

export function useAddChildForm(): AddChildForm {
	const { t } = useTranslation()
	const { lastName } = useProfile()
	const childCount = useOwnChildren()?.length ?? 0
	const [clientId] = useState(randomUUID)
	const [submittedBodies, setSubmittedBodies] = useState<ChildInput[]>([])
	const [storedChildId, setStoredChildId] = useState<string | null>(null)
	// After a submission, `childCount` can include this form's child.
	const isAtChildLimit = submittedBodies.length === 0 && childCount >= MAX_CHILDREN_PER_GUARDIAN
	const [isHidden, setIsHidden] = useState(false)
	const [result, setResult] = useState<ChildWithPlacement | null>(null)
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(buildChildSchema(t)),
		defaultValues: { firstName: "", lastName, birthDate: null },
	})
	const { mutate, isMutating } = useMutation(saveChild, { onSuccess: setResult })

	async function saveChild(
		api: ApiClient,
		body: ChildInput,
	): Promise<ApiResult<ChildWithPlacement>> {
		const createChild = () => api.POST("/children", { body })
		setSubmittedBodies([...submittedBodies, body])
		if (submittedBodies.every((submittedBody) => isEqual(submittedBody, body))) return createChild()

		// After a lost response, the repeated `clientId` returns the child without later changes.
		const childId = storedChildId ?? (await unwrap(createChild())).child.id
		setStoredChildId(childId)
		return updateChildAndClass(api, childId, body)
	}

	return {
		control,
		isDirty: formState.isDirty,
		isHidden,
		isSubmitting: isMutating,
		result,
		setIsHidden,
		submitChild: (schoolId, choice) =>
			handleSubmit((details) =>
				isAtChildLimit
					? showToast(t("errors.too_many_children"), "error")
					: mutate({ clientId, schoolId, hidden: isHidden, ...choice, ...details }),
			)(),
	}
}
