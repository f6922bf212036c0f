import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { ScrollContent } from "@/components/ui/ScrollContent"
import type { PhoneInviteText } from "@/helpers/invites"
import { InviteCode } from "./InviteCode"
import { ShareCodeButton } from "./ShareCodeButton"

interface InviteCodeResultProps {
	inviteText: PhoneInviteText
}

export function InviteCodeResult({ inviteText }: InviteCodeResultProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return (
		<Screen
			background="surface"
			footer={
				<>
					<ShareCodeButton inviteText={inviteText} />
					<Button variant="secondary" label={t("common.done")} onPress={navigation.goBack} />
				</>
			}
		>
			<ScrollContent>
				<EmptyState
					illustration="invitation"
					title={t("children.invite.readyTitle")}
					message={t("children.invite.readyMessage", inviteText)}
				>
					<View className="pt-2">
						<InviteCode label={t("children.invite.code")} code={inviteText.code} />
					</View>
				</EmptyState>
			</ScrollContent>
		</Screen>
	)
}
