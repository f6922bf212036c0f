import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { RestoredDraftNotice } from "@/components/posts/RestoredDraftNotice"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { FormScreen } from "@/components/ui/FormScreen"
import { useFriendGroupForm, type FriendGroupFormOptions } from "@/hooks/useFriendGroupForm"
import { useIsOnline } from "@/hooks/useIsOnline"
import { GroupingEditor } from "./GroupingEditor"
import { ProposalCard } from "./ProposalCard"
import { RepeatedPairTag } from "./RepeatedPairTag"

interface FriendGroupFormProps extends FriendGroupFormOptions {
	header: ReactNode
	onDiscard: () => void
}

export function FriendGroupForm({ header, onDiscard, ...options }: FriendGroupFormProps) {
	const { t } = useTranslation()
	const { classChildren, round, draft } = options
	const form = useFriendGroupForm(options)
	const { groups, earlierGroups } = form
	const isOnline = useIsOnline()
	const [isDraftRestored] = useState(!!draft)
	const hasGroups = groups.length > 0

	const footer = hasGroups ? (
		<>
			{earlierGroups && <RepeatedPairTag groups={groups} earlierGroups={earlierGroups} />}
			<Button
				label={round ? t("common.save") : t("friendGroups.editor.publish")}
				loading={form.isSaving}
				disabled={!isOnline || form.isProposing || groups.flat().length === 0}
				onPress={form.submitForm}
			/>
		</>
	) : (
		<Button
			label={t("friendGroups.editor.propose")}
			loading={form.isProposing}
			disabled={!isOnline}
			onPress={() => form.proposeGroups(form.groupSize)}
		/>
	)

	return (
		<FormScreen header={header} banner={<OfflineNotice variant="strip" />} footer={footer}>
			{isDraftRestored && <RestoredDraftNotice onDiscard={onDiscard} />}
			{!round && (
				<ProposalCard
					groupSize={form.groupSize}
					isProposing={form.isProposing}
					onSizeChange={
						hasGroups ? form.proposeGroups : (groupSize) => form.updateValues({ groupSize })
					}
					onShuffle={hasGroups ? () => form.proposeGroups(form.groupSize) : undefined}
				/>
			)}
			{hasGroups ? (
				<GroupingEditor
					groups={groups}
					earlierGroups={earlierGroups ?? []}
					classChildren={classChildren}
					onChange={(newGroups) => form.updateValues({ groups: newGroups })}
				/>
			) : (
				<EmptyState
					illustration="friends"
					title={t("friendGroups.editor.introTitle", { count: classChildren.length })}
					message={t("friendGroups.editor.introMessage")}
				/>
			)}
		</FormScreen>
	)
}
