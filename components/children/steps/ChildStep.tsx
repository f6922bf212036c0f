import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { FormScreen } from "@/components/ui/FormScreen"
import { Notice } from "@/components/ui/Notice"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { estimateBirthDate } from "@/helpers/childForms"
import type { ClassChoice } from "@/helpers/classChoice"
import { MAX_FIXED_FONT_SCALE } from "@/helpers/theme"
import type { AddChildForm } from "@/hooks/useAddChildForm"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"
import { ChildFields } from "../ChildFields"
import { HideChildSwitch } from "../HideChildSwitch"

interface ChildStepProps {
	header: ReactNode
	form: AddChildForm
	schoolId: string
	choice: ClassChoice
	/** Shown above the form. */
	children?: ReactNode
}

export function ChildStep({ header, form, schoolId, choice, children }: ChildStepProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	useScreenReaderMessage(form.isHidden ? t("children.hide.requestNotice") : null)

	return (
		<FormScreen
			header={header}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<>
					{form.isHidden && (
						<AppText
							variant="caption"
							maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
							color="warning"
							className="text-center"
						>
							{t("children.hide.requestNotice")}
						</AppText>
					)}
					<Button
						label={t("common.add")}
						loading={form.isSubmitting}
						disabled={!isOnline}
						onPress={() => form.submitChild(schoolId, choice)}
					/>
				</>
			}
		>
			{children}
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
			<ChildFields control={form.control} initialBirthDate={estimateBirthDate(choice.grade)} />
			<HideChildSwitch value={form.isHidden} onChange={form.setIsHidden} />
		</FormScreen>
	)
}
