import { useState } from "react"
import { useTranslation } from "react-i18next"
import { LegalLinks } from "@/components/settings/LegalLinks"
import { ProfileFields } from "@/components/settings/ProfileFields"
import { ShareLevelPicker } from "@/components/settings/ShareLevelPicker"
import { SignOutButton } from "@/components/settings/SignOutButton"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { useProfile } from "@/hooks/useProfile"
import { useProfileForm } from "@/hooks/useProfileForm"

export function ProfileSetupScreen() {
	const { t } = useTranslation()
	const profile = useProfile()
	const [shareLevel, setShareLevel] = useState(profile.shareLevel)
	const { control, isSaving, saveProfile } = useProfileForm({ shareLevel })

	return (
		<FormScreen
			header={
				<ScreenHeader variant="large" title={t("profile.setupTitle")} actions={<SignOutButton />} />
			}
			banner={<OfflineNotice variant="strip" />}
		>
			<AppText color="muted" className="px-1">
				{t("profile.setupIntro")}
			</AppText>
			<ProfileFields control={control} />
			<ShareLevelPicker value={shareLevel} onChange={setShareLevel} />
			<LegalLinks />
			<AppText variant="caption" color="muted" className="px-1 text-center">
				{t("profile.termsConsent")}
			</AppText>
			{/* In a footer, the button could be pressed before the share level has been on screen. */}
			<Button label={t("profile.completeSetup")} loading={isSaving} onPress={saveProfile} />
		</FormScreen>
	)
}
