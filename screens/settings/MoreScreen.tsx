import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LanguageRow } from "@/components/settings/LanguageRow"
import { SettingsRow } from "@/components/settings/SettingsRow"
import { SignOutButton } from "@/components/settings/SignOutButton"
import { ThemeRow } from "@/components/settings/ThemeRow"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Avatar } from "@/components/ui/Avatar"
import { IconButton } from "@/components/ui/IconButton"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { TileButton } from "@/components/ui/TileButton"
import { useSession } from "@/contexts/SessionContext"
import { getFullName } from "@/helpers/names"
import { useProfile } from "@/hooks/useProfile"
import type { TabScreenProps } from "@/types/navigation"

const AREA_TILE_PROPS = { variant: "card", className: "min-w-[30%] grow" } as const

export function MoreScreen({ navigation }: TabScreenProps<"More">) {
	const { t } = useTranslation()
	const profile = useProfile()
	const { refresh } = useSession()
	const name = getFullName(profile)

	const searchButton = (
		<IconButton
			icon="search"
			label={t("common.search")}
			onPress={() => navigation.navigate("Search")}
		/>
	)

	return (
		<Screen
			header={<ScreenHeader variant="large" title={t("tabs.more")} actions={searchButton} />}
			banner={<SyncBanner />}
		>
			<ScrollContent onRefresh={refresh}>
				<ListCard>
					<ListItem
						title={name}
						subtitle={t(`shareLevel.${profile.shareLevel}.summary`)}
						leading={<Avatar id={profile.id} name={name} size={52} />}
						onPress={() => navigation.navigate("Profile")}
					/>
				</ListCard>
				<View className="flex-row flex-wrap gap-2.5">
					<TileButton
						{...AREA_TILE_PROPS}
						icon="people"
						tone="success"
						label={t("settings.classList")}
						onPress={() => navigation.navigate("ClassList")}
					/>
					<TileButton
						{...AREA_TILE_PROPS}
						icon="happy"
						tone="warning"
						label={t("settings.children")}
						onPress={() => navigation.navigate("Children")}
					/>
					<TileButton
						{...AREA_TILE_PROPS}
						icon="school"
						tone="accent"
						label={t("settings.council")}
						onPress={() => navigation.navigate("Council")}
					/>
				</View>
				<SectionTitle title={t("settings.title")} />
				<ListCard>
					<SettingsRow
						icon="shield-checkmark"
						tone="success"
						title={t("settings.privacy")}
						value={t(`shareLevel.${profile.shareLevel}.label`)}
						onPress={() => navigation.navigate("PrivacySettings")}
					/>
					<SettingsRow
						icon="notifications"
						tone="primary"
						title={t("settings.notifications")}
						onPress={() => navigation.navigate("NotificationSettings")}
					/>
					<ThemeRow />
					<LanguageRow />
					<SettingsRow
						icon="key"
						tone="success"
						title={t("account.title")}
						onPress={() => navigation.navigate("Account")}
					/>
				</ListCard>
				<ListCard>
					<SettingsRow
						icon="bulb"
						tone="warning"
						title={t("feedback.title")}
						onPress={() => navigation.navigate("Feedback")}
					/>
					<SettingsRow
						icon="information-circle"
						tone="info"
						title={t("about.title")}
						onPress={() => navigation.navigate("About")}
					/>
				</ListCard>
				<SignOutButton />
			</ScrollContent>
		</Screen>
	)
}
