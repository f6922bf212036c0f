import { useState } from "react"
import { useTranslation } from "react-i18next"
import { RestoredDraftNotice } from "@/components/posts/RestoredDraftNotice"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { FormScreen } from "@/components/ui/FormScreen"
import { FormTextField } from "@/components/ui/FormTextField"
import { Notice } from "@/components/ui/Notice"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMatterForm, type MatterFormOptions } from "@/hooks/useMatterForm"

interface MatterFormProps extends MatterFormOptions {
	onDiscard: () => void
}

export function MatterForm({ onDiscard, ...options }: MatterFormProps) {
	const { t } = useTranslation()
	const { council, matter, draft } = options
	const { control, isSaving, submitForm } = useMatterForm(options)
	const isOnline = useIsOnline()
	const [isDraftRestored] = useState(!!draft)
	const isLocked = !!matter && !matter.canEdit

	return (
		<FormScreen
			header={
				<ScreenHeader
					variant="close"
					title={matter ? t("council.editor.editTitle") : t("council.propose")}
					subtitle={council.schoolName}
				/>
			}
			banner={<OfflineNotice variant="strip" message={t("council.editor.offline")} />}
			footer={
				isLocked ? (
					<Notice icon="lock-closed" message={t("errors.matter_not_proposed")} />
				) : (
					<Button
						label={matter ? t("common.save") : t("council.editor.submit")}
						loading={isSaving}
						disabled={!isOnline}
						onPress={submitForm}
					/>
				)
			}
		>
			{isDraftRestored && <RestoredDraftNotice onDiscard={onDiscard} />}
			<Notice
				tone="accent"
				icon="eye"
				title={t("council.editor.warningTitle")}
				message={t("council.editor.warning", { school: council.schoolName })}
			/>
			<Card className="gap-4">
				<FormTextField
					control={control}
					name="title"
					label={t("council.editor.titleLabel")}
					placeholder={t("council.editor.titlePlaceholder")}
				/>
				<FormTextField
					multiline
					control={control}
					name="description"
					label={t("council.editor.descriptionLabel")}
					placeholder={t("council.editor.descriptionPlaceholder")}
				/>
			</Card>
			{!council.hasBoard && <Notice message={t("council.noBoard.notice")} />}
		</FormScreen>
	)
}
