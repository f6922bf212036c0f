import { useTranslation } from "react-i18next"
import { ProfileFields } from "@/components/settings/ProfileFields"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { FormScreen } from "@/components/ui/FormScreen"
import { Notice } from "@/components/ui/Notice"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation"
import { useProfile } from "@/hooks/useProfile"
import { useProfileForm } from "@/hooks/useProfileForm"
import { showToast } from "@/lib/toast"
import type { RootScreenProps } from "@/types/navigation"

export function ProfileScreen({ navigation }: RootScreenProps<"Profile">) {
	const { t } = useTranslation()
	const { verifiedName } = useProfile()
	const { control, isDirty, isSaving, saveProfile } = useProfileForm({
		onSaved() {
			showToast(t("profile.saved"), "success")
			navigation.goBack()
		},
	})
	useDiscardConfirmation(isDirty && !isSaving)

	return (
		<FormScreen
			header={<ScreenHeader variant="close" title={t("profile.title")} />}
			banner={<OfflineNotice variant="strip" />}
			footer={<Button label={t("common.save")} loading={isSaving} onPress={saveProfile} />}
		>
			<ProfileFields control={control} />
			<Notice icon="shield-checkmark" message={t("profile.verifiedNameHint", { verifiedName })} />
		</FormScreen>
	)
}
