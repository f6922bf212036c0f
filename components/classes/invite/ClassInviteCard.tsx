import { useTranslation } from "react-i18next"
import { View } from "react-native"
import QRCode from "react-native-qrcode-svg"
import { InviteCode } from "@/components/children/invites/InviteCode"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { palettes } from "@/helpers/theme"
import { copyText } from "@/services/device/clipboard"
import type { ClassInviteDetails } from "@/types/api"

const QR_CODE_SIZE = 232
const QR_CODE_QUIET_ZONE = 24

interface ClassInviteCardProps {
	invite: ClassInviteDetails
}

export function ClassInviteCard({ invite }: ClassInviteCardProps) {
	const { t } = useTranslation()

	return (
		<Card className="items-center gap-2">
			<View
				accessible
				role="img"
				aria-label={t("classInvite.qrCode")}
				className="overflow-hidden rounded-field"
			>
				{/* Scanners need dark modules on a light ground, in both themes. */}
				<QRCode
					value={invite.url}
					size={QR_CODE_SIZE}
					quietZone={QR_CODE_QUIET_ZONE}
					color={palettes.light.foreground}
					backgroundColor={palettes.light.surface}
				/>
			</View>
			<AppText variant="caption" color="muted" className="text-center">
				{t("classInvite.instructions")}
			</AppText>
			<InviteCode label={t("classInvite.code")} code={invite.code} />
			<Button
				variant="text"
				small
				icon="link"
				label={t("classInvite.copyLink")}
				onPress={() => copyText(invite.url)}
			/>
		</Card>
	)
}
