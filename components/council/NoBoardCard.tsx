import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Illustration } from "@/components/ui/Illustration"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useNameDisclosure } from "@/hooks/useNameDisclosure"
import { useProfile } from "@/hooks/useProfile"
import type { CouncilEntity } from "@/types/api"

interface NoBoardCardProps {
	council: CouncilEntity
}

export function NoBoardCard({ council: { schoolId, schoolName, canClaimSeat } }: NoBoardCardProps) {
	const { t } = useTranslation()
	const { verifiedName } = useProfile()
	const isOnline = useIsOnline()
	const confirmDisclosure = useNameDisclosure()
	const { mutate: claimSeat, isMutating } = useConfirmedMutation(
		{
			title: t("council.noBoard.claimTitle"),
			message: t("council.noBoard.claimMessage", { school: schoolName, name: verifiedName }),
			confirmLabel: t("council.noBoard.claimConfirm"),
			destructive: false,
		},
		(api) =>
			api.POST("/schools/{school_id}/board/claim", { params: { path: { school_id: schoolId } } }),
	)

	async function handleClaim() {
		if (await confirmDisclosure({ schoolId })) await claimSeat()
	}

	return (
		<Card className="items-center gap-2">
			<Illustration name="council" size={120} />
			<AppText role="heading" variant="heading">
				{t("council.noBoard.title")}
			</AppText>
			<AppText color="muted" className="text-center">
				{canClaimSeat ? t("council.noBoard.message") : t("council.noBoard.proposalsKept")}
			</AppText>
			{canClaimSeat && (
				<Button
					className="mt-2 self-stretch"
					label={t("council.noBoard.claim")}
					loading={isMutating}
					disabled={!isOnline}
					onPress={handleClaim}
				/>
			)}
		</Card>
	)
}
