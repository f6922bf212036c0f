import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { ListItem } from "@/components/ui/ListItem"
import { Tag } from "@/components/ui/Tag"
import { formatSchoolYear } from "@/helpers/placements"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { ClassVerification } from "@/types/api"

interface ClassVerificationRowProps {
	schoolClass: ClassVerification
	canVerify: boolean
	onVerified: () => void
}

export function ClassVerificationRow({
	schoolClass,
	canVerify,
	onVerified,
}: ClassVerificationRowProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const { id, label: className, schoolName, schoolYear, isVerified } = schoolClass
	const { mutate: verifyClass, isMutating } = useConfirmedMutation(
		{
			title: t("council.verification.confirmTitle", { className }),
			message: t("council.verification.confirmMessage", { school: schoolName }),
			confirmLabel: t("council.verification.verify"),
			destructive: false,
		},
		(api) => api.POST("/classes/{class_id}/verify", { params: { path: { class_id: id } } }),
		{ onSuccess: onVerified },
	)

	return (
		<ListItem title={className} subtitle={formatSchoolYear(schoolYear)}>
			{isVerified && (
				<Tag tone="success" icon="checkmark" label={t("council.verification.verified")} />
			)}
			{!isVerified && !canVerify && <Tag label={t("council.verification.unverified")} />}
			{!isVerified && canVerify && (
				<Button
					small
					variant="tonal"
					label={t("council.verification.verify")}
					aria-label={t("council.verification.verifyLabel", { className })}
					loading={isMutating}
					disabled={!isOnline}
					onPress={verifyClass}
				/>
			)}
		</ListItem>
	)
}
