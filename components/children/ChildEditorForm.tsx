import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { buildChildSchema, type ChildDetails } from "@/helpers/childForms"
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { dayjs } from "@/lib/dayjs"
import type { ChildEntity } from "@/types/api"
import { ChildFields } from "./ChildFields"

interface ChildEditorFormProps {
	child: ChildEntity
}

export function ChildEditorForm({ child }: ChildEditorFormProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	const [isSaved, setIsSaved] = useState(false)
	const { id, firstName, lastName, birthDate } = child
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(buildChildSchema(t)),
		defaultValues: { firstName, lastName, birthDate: dayjs(birthDate).toDate() },
	})
	const { mutate, isMutating } = useMutation(
		(api, body: ChildDetails) =>
			api.PATCH("/children/{child_id}", { params: { path: { child_id: id } }, body }),
		{ onSuccess: () => setIsSaved(true) },
	)
	useDiscardConfirmation(formState.isDirty && !isSaved)

	// The editor can close only after a render has turned the discard confirmation off.
	useEffect(() => {
		if (isSaved) navigation.goBack()
	}, [isSaved, navigation])

	return (
		<FormScreen
			header={<ScreenHeader variant="close" title={t("children.form.editTitle")} />}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<Button
					label={t("common.save")}
					loading={isMutating}
					disabled={!isOnline}
					onPress={handleSubmit((details) => mutate(details))}
				/>
			}
		>
			<ChildFields control={control} />
		</FormScreen>
	)
}
