import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { ListItem } from "@/components/ui/ListItem"
import { Stepper } from "@/components/ui/Stepper"
import { MAX_FRIEND_GROUP_SIZE, MIN_FRIEND_GROUP_SIZE } from "@/helpers/friendGroups"
import { useIsOnline } from "@/hooks/useIsOnline"

interface ProposalCardProps {
	groupSize: number
	isProposing: boolean
	onSizeChange: (groupSize: number) => void
	/** Undefined before the first proposal. */
	onShuffle?: () => void
}

export function ProposalCard({
	groupSize,
	isProposing,
	onSizeChange,
	onShuffle,
}: ProposalCardProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()

	return (
		<Card className="py-0">
			<ListItem title={t("friendGroups.editor.groupSize")}>
				<Stepper
					label={t("friendGroups.editor.groupSize")}
					value={groupSize}
					min={MIN_FRIEND_GROUP_SIZE}
					max={MAX_FRIEND_GROUP_SIZE}
					onChange={onSizeChange}
				/>
			</ListItem>
			{onShuffle && (
				<Button
					small
					variant="tonal"
					icon="shuffle"
					label={t("friendGroups.editor.shuffle")}
					className="mb-4"
					loading={isProposing}
					disabled={!isOnline}
					onPress={onShuffle}
				/>
			)}
		</Card>
	)
}
