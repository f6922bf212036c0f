import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { FieldError } from "@/components/ui/FieldError"
import { FormScreen } from "@/components/ui/FormScreen"
import { FormTextField } from "@/components/ui/FormTextField"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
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
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(buildAnyInviteCodeSchema(t)),
		values: { code: submittedCode },
	})
	const submitForm = handleSubmit(({ code }) => onSubmit(code))

	return (
		<FormScreen
			header={<ScreenHeader title={t("classInvite.code")} />}
			banner={<OfflineNotice variant="strip" />}
			footer={<Button label={t("common.next")} loading={isSubmitting} onPress={submitForm} />}
		>
			<Card className="gap-2">
				<FormTextField
					control={control}
					name="code"
					label={t("classInvite.join.title")}
					hint={t("classInvite.join.hint")}
					icon="key-outline"
					autoFocus={!submittedCode}
					autoCapitalize="characters"
					autoComplete="one-time-code"
					autoCorrect={false}
					returnKeyType="go"
					onSubmitEditing={submitForm}
				/>
				{!formState.errors.code && !isSubmitting && <FieldError message={errorMessage} />}
			</Card>
		</FormScreen>
	)
}
