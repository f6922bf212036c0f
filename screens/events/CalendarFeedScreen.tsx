import { useTranslation } from "react-i18next"
import { CalendarFeedLink } from "@/components/events/CalendarFeedLink"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useCalendarFeed } from "@/hooks/useCalendarFeed"
import { useIsOnline } from "@/hooks/useIsOnline"

export function CalendarFeedScreen() {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const { url, errorMessage, retry, isSaving, enableFeed, revokeFeed } = useCalendarFeed()

	return (
		<Screen
			header={<ScreenHeader title={t("calendarFeed.title")} />}
			banner={<OfflineNotice variant="strip" />}
			footer={
				<Button
					variant={url ? "dangerText" : "primary"}
					label={url ? t("calendarFeed.revoke") : t("calendarFeed.enable")}
					loading={isSaving}
					disabled={!isOnline}
					onPress={url ? revokeFeed : enableFeed}
				/>
			}
		>
			<ScrollContent>
				{isOnline && !!errorMessage && (
					<Notice
						tone="warning"
						message={errorMessage}
						action={{ label: t("common.retry"), onPress: retry }}
					/>
				)}
				{url ? (
					<CalendarFeedLink url={url} />
				) : (
					<EmptyState
						illustration="calendar"
						title={t("calendarFeed.introTitle")}
						message={t("calendarFeed.introMessage")}
					/>
				)}
				<Notice icon="lock-closed" message={t("calendarFeed.privacy")} />
			</ScrollContent>
		</Screen>
	)
}
