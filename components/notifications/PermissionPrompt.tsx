import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import { useNotificationPermission } from "@/hooks/useNotificationPermission"
import { useDeviceState } from "@/hooks/useStoredValue"

/** Gives the reason before the system's prompt, which iOS shows only once. */
export function PermissionPrompt() {
	const { t } = useTranslation()
	const { permission, requestPermission } = useNotificationPermission()
	const [isAnswered, setIsAnswered] = useDeviceState<boolean>("isPermissionPromptAnswered")

	if (permission !== "requestable" || isAnswered !== null) return null

	function handleEnable() {
		setIsAnswered(true)
		requestPermission()
	}

	return (
		<Card>
			<View className="-mt-3">
				<ListItem
					leading={<IconTile icon="notifications" />}
					title={t("notifications.permission.promptTitle")}
					subtitle={t("notifications.permission.promptMessage")}
				/>
				<View className="flex-row flex-wrap gap-2">
					<Button
						small
						label={t("notifications.permission.enable")}
						onPress={handleEnable}
						className="grow"
					/>
					<Button
						small
						variant="secondary"
						label={t("notifications.permission.dismiss")}
						onPress={() => setIsAnswered(true)}
						className="grow"
					/>
				</View>
			</View>
		</Card>
	)
}
