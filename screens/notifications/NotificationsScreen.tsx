import { FlashList } from "@shopify/flash-list"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { NotificationRow } from "@/components/notifications/NotificationRow"
import { PermissionNotice } from "@/components/notifications/PermissionNotice"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconButton } from "@/components/ui/IconButton"
import { ListCardRow } from "@/components/ui/ListCardRow"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useSession } from "@/contexts/SessionContext"
import { useEnqueue } from "@/hooks/useEnqueue"
import { useNotifications } from "@/hooks/useNotifications"
import { useRefreshControl } from "@/hooks/useRefreshControl"
import { openNotificationTarget } from "@/navigation/openNotificationTarget"
import type { NotificationEntity } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function NotificationsScreen({ navigation }: RootScreenProps<"Notifications">) {
	const { t } = useTranslation()
	const notifications = useNotifications()
	const enqueue = useEnqueue()
	const { refresh } = useSession()
	const refreshControl = useRefreshControl(refresh)
	const unreadIds = (notifications ?? []).filter(({ isRead }) => !isRead).map(({ id }) => id)

	function markRead(ids: string[]) {
		void enqueue({ kind: "notificationRead", ids })
	}

	function handleOpen(notification: NotificationEntity) {
		if (!notification.isRead) markRead([notification.id])
		openNotificationTarget(notification)
	}

	function handleOpenSettings() {
		navigation.navigate("NotificationSettings")
	}

	const header = (
		<ScreenHeader
			title={t("notifications.title")}
			actions={
				<IconButton
					icon="settings-outline"
					label={t("notifications.settings.title")}
					onPress={handleOpenSettings}
				/>
			}
		/>
	)
	const permissionNotice = <PermissionNotice message={t("notifications.permission.consequence")} />

	return (
		<Screen header={header} banner={<SyncBanner />}>
			{notifications?.length ? (
				<FlashList
					data={notifications}
					keyExtractor={({ id }) => id}
					refreshControl={refreshControl}
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={{ padding: 16 }}
					ListHeaderComponent={
						<View className="gap-3 pb-3">
							{permissionNotice}
							{unreadIds.length > 0 ? (
								<SectionTitle
									title={t("notifications.unreadCount", { count: unreadIds.length })}
									action={{
										label: t("notifications.markAllRead"),
										onPress: () => markRead(unreadIds),
									}}
								/>
							) : (
								<SectionTitle title={t("notifications.allRead")} />
							)}
						</View>
					}
					renderItem={({ item, index }) => (
						<ListCardRow first={index === 0} last={index === notifications.length - 1}>
							<NotificationRow notification={item} onPress={() => handleOpen(item)} />
						</ListCardRow>
					)}
				/>
			) : (
				<ScrollContent onRefresh={refresh}>
					{permissionNotice}
					<FirstLoadFallback isReading={!notifications} skeleton="rows">
						<EmptyState
							illustration="notifications"
							title={t("notifications.empty.title")}
							message={t("notifications.empty.message")}
							action={{ label: t("notifications.empty.action"), onPress: handleOpenSettings }}
						/>
					</FirstLoadFallback>
				</ScrollContent>
			)}
		</Screen>
	)
}
