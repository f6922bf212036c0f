import { useState } from "react"
import { useTranslation } from "react-i18next"
import { LegalLinks } from "@/components/settings/LegalLinks"
import { SettingsRow } from "@/components/settings/SettingsRow"
import { ShareLevelPicker } from "@/components/settings/ShareLevelPicker"
import { SharePreview } from "@/components/settings/SharePreview"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation"
import { useMutation } from "@/hooks/useMutation"
import { useProfile } from "@/hooks/useProfile"
import { showToast } from "@/lib/toast"
import type { ShareLevel } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function PrivacySettingsScreen({ navigation }: RootScreenProps<"PrivacySettings">) {
	const { t } = useTranslation()
	const { shareLevel: savedLevel } = useProfile()
	const [selectedLevel, setSelectedLevel] = useState<ShareLevel | null>(null)
	const shareLevel = selectedLevel ?? savedLevel
	const isChanged = shareLevel !== savedLevel

	const { mutate, isMutating } = useMutation((api) => api.PATCH("/me", { body: { shareLevel } }), {
		onSuccess: (profile) => showToast(t(`shareLevel.${profile.shareLevel}.summary`), "success"),
	})
	useDiscardConfirmation(isChanged && !isMutating)

	return (
		<Screen
			header={<ScreenHeader title={t("settings.privacy")} />}
			banner={<OfflineNotice variant="strip" message={t("privacy.offline")} />}
			footer={
				isChanged && <Button label={t("common.save")} loading={isMutating} onPress={mutate} />
			}
		>
			<ScrollContent>
				<ShareLevelPicker value={shareLevel} onChange={setSelectedLevel} />
				<SharePreview shareLevel={shareLevel} />
				<ListCard>
					<SettingsRow
						icon="eye-off"
						tone="accent"
						title={t("privacy.hideChild")}
						subtitle={t("privacy.hideChildHint")}
						onPress={() => navigation.navigate("Children")}
					/>
					<SettingsRow
						icon="ban"
						tone="danger"
						title={t("safety.blockedUsers.title")}
						onPress={() => navigation.navigate("BlockedUsers")}
					/>
				</ListCard>
				<LegalLinks />
			</ScrollContent>
		</Screen>
	)
}
