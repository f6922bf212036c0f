import { zodResolver } from "@hookform/resolvers/zod"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useForm, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { buildChildSchema, type ChildDetails, type ChildFormValues } from "@/helpers/childForms"
import type { ClassChoice } from "@/helpers/classChoice"
import type { ChildInput, ChildWithPlacement } from "@/types/api"
import { useMutation } from "./useMutation"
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

export function useAddChildForm(): AddChildForm {
	const { t } = useTranslation()
	const { lastName } = useProfile()
	const [clientId] = useState(randomUUID)
	const [isHidden, setIsHidden] = useState(false)
	const [result, setResult] = useState<ChildWithPlacement | null>(null)
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(buildChildSchema(t)),
		defaultValues: { firstName: "", lastName, birthDate: null },
	})
	const { mutate, isMutating } = useMutation(
		(api, body: ChildInput) => api.POST("/children", { body }),
		{ onSuccess: setResult },
	)

	return {
		control,
		isDirty: formState.isDirty,
		isHidden,
		isSubmitting: isMutating,
		result,
		setIsHidden,
		submitChild: (schoolId, choice) =>
			handleSubmit((details) =>
				mutate({ clientId, schoolId, hidden: isHidden, ...choice, ...details }),
			)(),
	}
}
