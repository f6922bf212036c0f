import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { TileButton } from "@/components/ui/TileButton"
import { useOpenDirectConversation } from "@/hooks/useOpenDirectConversation"
import { openLink, openMap } from "@/services/device/links"
import type { GuardianEntity } from "@/types/api"

interface ContactActionsProps {
	guardian: GuardianEntity
	onClose: () => void
}

/** An unescaped "?" or "&" in the address would add headers to the e-mail. */
function buildMailtoUrl(email: string): string {
	return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`
}

export function ContactActions({ guardian, onClose }: ContactActionsProps) {
	const { t } = useTranslation()
	const { openDirectConversation, isOpening } = useOpenDirectConversation()
	const { id, phone, email, address, canMessage } = guardian

	return (
		<View className="flex-row flex-wrap justify-center gap-y-3">
			{!!phone && (
				<TileButton
					className="min-w-[25%] px-1.5"
					label={t("guardians.call")}
					icon="call"
					tone="success"
					onPress={() => openLink(`tel:${phone}`)}
				/>
			)}
			{canMessage && (
				<TileButton
					className="min-w-[25%] px-1.5"
					label={t("guardians.message")}
					icon="chatbubble"
					tone="primary"
					disabled={isOpening}
					onPress={() => openDirectConversation(id).then(onClose)}
				/>
			)}
			{!!email && (
				<TileButton
					className="min-w-[25%] px-1.5"
					label={t("guardians.email")}
					icon="mail"
					tone="info"
					onPress={() => openLink(buildMailtoUrl(email))}
				/>
			)}
			{!!address && (
				<TileButton
					className="min-w-[25%] px-1.5"
					label={t("guardians.map")}
					icon="map"
					tone="warning"
					onPress={() => openMap(address)}
				/>
			)}
		</View>
	)
}
