import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
	buildProfileFormValues,
	buildProfileSchema,
	buildProfileUpdate,
	type ProfileFormValues,
} from "@/helpers/profileForm"
import { ApiError, showErrorToast } from "@/services/api/errors"
import type { ShareLevel } from "@/types/api"
import { useEmailConfirmation } from "./useEmailConfirmation"
import { useMutation } from "./useMutation"
import { useProfile } from "./useProfile"

/** The fields that the server validates more strictly than the form does. */
const SERVER_VALIDATED_FIELDS = ["phone", "email"] as const

interface ProfileFormOptions {
	/** Saved with the fields, which completes a new profile. */
	shareLevel?: ShareLevel
	onSaved?: () => void
}

interface ProfileForm {
	control: Control<ProfileFormValues>
	isDirty: boolean
	isSaving: boolean
	saveProfile: () => Promise<unknown>
}

export function useProfileForm({ shareLevel, onSaved }: ProfileFormOptions): ProfileForm {
	const { t } = useTranslation()
	const profile = useProfile()
	const { sendConfirmation } = useEmailConfirmation()
	const { control, formState, handleSubmit, setError } = useForm<ProfileFormValues>({
		resolver: zodResolver(buildProfileSchema(t)),
		defaultValues: buildProfileFormValues(profile),
	})

	const { mutate, isMutating } = useMutation(
		(api, values: ProfileFormValues) =>
			api.PATCH("/me", { body: { ...buildProfileUpdate(values), shareLevel } }),
		{
			onSuccess({ email, isEmailVerified }) {
				if (email && email !== profile.email && !isEmailVerified) sendConfirmation()
				onSaved?.()
			},
			onError(error) {
				const invalidFields = SERVER_VALIDATED_FIELDS.filter(
					(name) => error instanceof ApiError && name in error.fields,
				)
				for (const name of invalidFields) {
					setError(name, { message: t(`validation.${name}`) }, { shouldFocus: true })
				}
				if (invalidFields.length === 0) showErrorToast(error)
			},
		},
	)

	return {
		control,
		isDirty: formState.isDirty,
		isSaving: isMutating,
		saveProfile: handleSubmit((values) => mutate(values)),
	}
}
