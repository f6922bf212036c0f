import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { FormScreen } from "@/components/ui/FormScreen"
import { Notice } from "@/components/ui/Notice"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { estimateBirthDate, type ChildDetails, type ChildFormValues } from "@/helpers/childForms"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"
import { ChildFields } from "../ChildFields"
import { HideChildSwitch } from "../HideChildSwitch"

interface ChildStepProps {
	header: ReactNode
	control: Control<ChildFormValues, unknown, ChildDetails>
	grade: number | null
	isHidden: boolean
	isSubmitting: boolean
	onHiddenChange: (isHidden: boolean) => void
	onSubmit: () => void
}

export function ChildStep({
	header,
	control,
	grade,
	isHidden,
	isSubmitting,
	onHiddenChange,
	onSubmit,
}: ChildStepProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	useScreenReaderMessage(isHidden ? t("children.hide.requestNotice") : null)

	return (
		<FormScreen
			header={header}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<>
					{isHidden && (
						<AppText variant="caption" color="warning" className="text-center">
							{t("children.hide.requestNotice")}
						</AppText>
					)}
					<Button
						label={t("common.add")}
						loading={isSubmitting}
						disabled={!isOnline}
						onPress={onSubmit}
					/>
				</>
			}
		>
			<Notice
				icon="people"
				title={t("children.steps.duplicateTitle")}
				message={t("children.steps.duplicateMessage")}
				action={{
					label: t("children.steps.duplicateAction"),
					onPress: () => navigation.navigate("ReceivedInvites"),
				}}
			/>
			<SectionTitle title={t("children.steps.child")} />
			<ChildFields control={control} initialBirthDate={estimateBirthDate(grade)} />
			<HideChildSwitch value={isHidden} onChange={onHiddenChange} />
		</FormScreen>
	)
}
