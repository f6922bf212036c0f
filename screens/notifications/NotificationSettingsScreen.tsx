import { useTranslation } from "react-i18next"
import { EmailNotice } from "@/components/notifications/EmailNotice"
import { PermissionNotice } from "@/components/notifications/PermissionNotice"
import { ExactAlarmNotice } from "@/components/reminders/ExactAlarmNotice"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { AppText } from "@/components/ui/AppText"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { CATEGORY_STYLES, NOTIFICATION_CATEGORIES } from "@/helpers/notifications"
import { useEnqueue } from "@/hooks/useEnqueue"
import { useProfile } from "@/hooks/useProfile"
import type { NotificationPreferences } from "@/types/api"

const EMAIL_PREFERENCES = ["eventEmail", "dailyDigest"] as const

export function NotificationSettingsScreen() {
	const { t } = useTranslation()
	const { notifPrefs, email, isEmailVerified } = useProfile()
	const enqueue = useEnqueue()

	function handleChange(key: keyof NotificationPreferences, isEnabled: boolean) {
		void enqueue({
			kind: "preferences",
			changes: { notifPrefs: { ...notifPrefs, [key]: isEnabled } },
		})
	}

	return (
		<Screen
			header={<ScreenHeader title={t("notifications.settings.title")} />}
			banner={<SyncBanner />}
		>
			<ScrollContent>
				<PermissionNotice message={t("notifications.permission.consequence")} />
				<SectionTitle title={t("notifications.settings.phone")} />
				<ListCard>
					{NOTIFICATION_CATEGORIES.map((category) => (
						<SwitchRow
							key={category}
							leading={<IconTile {...CATEGORY_STYLES[category]} size={36} round />}
							title={t(`notifications.channels.${category}`)}
							subtitle={t(`notifications.settings.hints.${category}`)}
							value={notifPrefs[category] ?? true}
							onChange={(isEnabled) => handleChange(category, isEnabled)}
						/>
					))}
				</ListCard>
				<AppText variant="caption" color="muted" className="px-1">
					{t("notifications.settings.delayHint")}
				</AppText>
				<ExactAlarmNotice />

				<SectionTitle title={t("notifications.email.title")} />
				{!isEmailVerified && <EmailNotice email={email} />}
				<ListCard>
					{EMAIL_PREFERENCES.map((key) => (
						<SwitchRow
							key={key}
							title={t(`notifications.email.${key}`)}
							subtitle={t(`notifications.settings.hints.${key}`)}
							value={isEmailVerified && !!notifPrefs[key]}
							disabled={!isEmailVerified}
							onChange={(isEnabled) => handleChange(key, isEnabled)}
						/>
					))}
				</ListCard>
				{isEmailVerified && (
					<AppText variant="caption" color="muted" className="px-1">
						{t("notifications.email.recipient", { email })}
					</AppText>
				)}
			</ScrollContent>
		</Screen>
	)
}
