import { zodResolver } from "@hookform/resolvers/zod"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { TextField } from "@/components/ui/TextField"
import { buildAnyInviteCodeSchema } from "@/helpers/inviteCodes"

interface InviteCodeStepProps {
	submittedCode: string
	isSubmitting: boolean
	/** Why the lookup of `submittedCode` failed. */
	errorMessage?: string
	onSubmit: (code: string) => void
}

export function InviteCodeStep({
	submittedCode,
	isSubmitting,
	errorMessage,
	onSubmit,
}: InviteCodeStepProps) {
	const { t } = useTranslation()
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(buildAnyInviteCodeSchema(t)),
		values: { code: submittedCode },
	})
	const { field, fieldState } = useController({ control, name: "code" })
	const isLookupCurrent = field.value === submittedCode && !isSubmitting
	const submitForm = handleSubmit(({ code }) => onSubmit(code))

	return (
		<FormScreen
			header={<ScreenHeader title={t("classInvite.code")} />}
			banner={<OfflineNotice variant="strip" />}
			footer={<Button label={t("common.next")} loading={isSubmitting} onPress={submitForm} />}
		>
			<Card>
				<TextField
					value={field.value}
					error={fieldState.error?.message ?? (isLookupCurrent ? errorMessage : undefined)}
					label={t("classInvite.join.title")}
					hint={t("classInvite.join.hint")}
					icon="key-outline"
					autoFocus={!submittedCode}
					autoCapitalize="characters"
					autoComplete="one-time-code"
					autoCorrect={false}
					returnKeyType="go"
					onChangeText={field.onChange}
					onSubmitEditing={submitForm}
				/>
			</Card>
		</FormScreen>
	)
}
