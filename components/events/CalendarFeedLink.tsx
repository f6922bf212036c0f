import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { copyText } from "@/services/device/clipboard"
import { openLink } from "@/services/device/links"

interface CalendarFeedLinkProps {
	url: string
}

export function CalendarFeedLink({ url }: CalendarFeedLinkProps) {
	const { t } = useTranslation()
	// Android's calendar apps do not handle webcal links.
	const canOpenCalendar = Platform.OS === "ios"

	return (
		<Card className="gap-3">
			<AppText role="heading" variant="heading">
				{t("calendarFeed.link")}
			</AppText>
			<View className="rounded-field bg-background p-3">
				<AppText variant="caption" color="muted" numberOfLines={1}>
					{url}
				</AppText>
			</View>
			{canOpenCalendar && (
				<Button
					icon="calendar-outline"
					label={t("calendarFeed.open")}
					onPress={() => openLink(url.replace(/^https?:/, "webcal:"))}
				/>
			)}
			<Button
				variant={canOpenCalendar ? "secondary" : "primary"}
				icon="copy-outline"
				label={t("calendarFeed.copy")}
				onPress={() => copyText(url)}
			/>
			<AppText variant="caption" color="muted">
				{t("calendarFeed.instructions")}
			</AppText>
		</Card>
	)
}
