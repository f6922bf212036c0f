import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { TextField } from "@/components/ui/TextField"
import { MATTER_STATUSES } from "@/helpers/council"
import { MAX_LONG_TEXT_LENGTH } from "@/helpers/limits"
import { buildTextSchema } from "@/helpers/validation"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import { useDraft } from "@/hooks/useStoredValue"
import { showToast } from "@/lib/toast"
import type { CouncilMatterEntity, MatterStatus } from "@/types/api"

interface MatterStatusFormProps {
	matter: CouncilMatterEntity
}

/** A field that the user has not touched follows `matter`, so another board member's change is kept. */
export function MatterStatusForm({ matter }: MatterStatusFormProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const [selectedStatus, setSelectedStatus] = useState<MatterStatus | null>(null)
	const [decisionDraft, setDecisionDraft] = useDraft<string>(`matterDecision:${matter.id}`)

	const savedDecision = matter.decision ?? ""
	const status = selectedStatus ?? matter.status
	const decision = decisionDraft ?? savedDecision
	const isChanged = status !== matter.status || decision !== savedDecision
	const validation = buildTextSchema(t, MAX_LONG_TEXT_LENGTH).safeParse(decision)

	const { mutate: saveStatus, isMutating } = useMutation(
		(api) =>
			api.PUT("/council-matters/{matter_id}/status", {
				params: { path: { matter_id: matter.id } },
				body: { status, decision: decisionDraft ?? undefined },
			}),
		{
			onSuccess: () => {
				setSelectedStatus(null)
				setDecisionDraft(null)
				showToast(t("council.statusForm.saved"), "success")
			},
		},
	)

	return (
		<>
			<SectionTitle title={t("council.statusForm.title")} />
			<Card className="gap-4">
				<View className="gap-1.5">
					<AppText variant="captionStrong">{t("council.statusForm.status")}</AppText>
					<SegmentedControl
						options={MATTER_STATUSES.map((value) => ({
							value,
							label: t(`council.status.${value}`),
						}))}
						value={status}
						onChange={setSelectedStatus}
					/>
				</View>
				<TextField
					multiline
					label={t("council.statusForm.decision")}
					hint={t("council.statusForm.hint")}
					value={decision}
					editable={!isMutating}
					error={validation.error?.issues[0]?.message}
					onChangeText={(text) => setDecisionDraft(text === savedDecision ? null : text)}
				/>
				<OfflineNotice />
				<Button
					label={t("common.save")}
					loading={isMutating}
					disabled={!isOnline || !isChanged || !validation.success}
					onPress={saveStatus}
				/>
			</Card>
		</>
	)
}
