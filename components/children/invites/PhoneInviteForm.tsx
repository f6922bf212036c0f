import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Card } from "@/components/ui/Card"
import { FormScreen } from "@/components/ui/FormScreen"
import { FormTextField } from "@/components/ui/FormTextField"
import { normalizePhoneNumber } from "@/helpers/phone"
import { buildPhoneSchema } from "@/helpers/validation"
import { useProfile } from "@/hooks/useProfile"
import { InviteFooter } from "./InviteFooter"
import type { InviteFormProps } from "./types"

export function PhoneInviteForm({ header, child, isSubmitting, onSubmit }: InviteFormProps) {
	const { t } = useTranslation()
	const profile = useProfile()
	const phoneSchema = buildPhoneSchema(t).refine(
		(text) => !profile.phone || normalizePhoneNumber(text) !== profile.phone,
		t("errors.invite_to_self"),
	)
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(z.object({ phone: phoneSchema })),
		defaultValues: { phone: "" },
	})

	return (
		<FormScreen
			header={header}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<InviteFooter
					childName={child.firstName}
					label={t("children.invite.submit")}
					isSubmitting={isSubmitting}
					onSubmit={handleSubmit((recipient) => onSubmit(recipient))}
				/>
			}
		>
			<Card>
				<FormTextField
					control={control}
					name="phone"
					label={t("children.invite.phoneLabel")}
					hint={t("children.invite.phoneHint")}
					icon="call-outline"
					inputMode="tel"
					autoComplete="off"
				/>
			</Card>
		</FormScreen>
	)
}
