import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ClassSwitcherSheet } from "@/components/classes/ClassSwitcherSheet"
import { LockedClassState } from "@/components/classes/LockedClassState"
import { RosterList } from "@/components/classes/RosterList"
import { NoClassState } from "@/components/posts/NoClassState"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { IconButton } from "@/components/ui/IconButton"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SearchField } from "@/components/ui/SearchField"
import { useSession } from "@/contexts/SessionContext"
import { formatClassAndSchool } from "@/helpers/placements"
import { useClassMemberships } from "@/hooks/useClassMemberships"
import type { RootScreenProps } from "@/types/navigation"

export function ClassListScreen({ navigation, route }: RootScreenProps<"ClassList">) {
	const { t } = useTranslation()
	const { refresh } = useSession()
	const memberships = useClassMemberships()
	const [query, setQuery] = useState(route.params?.query ?? "")
	const [isSwitcherOpen, setIsSwitcherOpen] = useState(false)

	const membership =
		memberships?.find(({ schoolClass }) => schoolClass.id === route.params?.classId) ??
		memberships?.[0]
	const readableClass = membership?.status === "locked" ? undefined : membership?.schoolClass

	function handleSelectClass(classId: string) {
		setQuery("")
		navigation.setParams({ classId })
	}

	const header = (
		<ScreenHeader
			title={membership ? formatClassAndSchool(membership.schoolClass) : t("classList.title")}
			onTitlePress={
				memberships && memberships.length > 1 ? () => setIsSwitcherOpen(true) : undefined
			}
			actions={
				membership?.status === "active" && (
					<IconButton
						icon="person-add-outline"
						label={t("classInvite.title")}
						onPress={() =>
							navigation.navigate("ClassInvite", { classId: membership.schoolClass.id })
						}
					/>
				)
			}
		>
			{readableClass && (
				<SearchField placeholder={t("search.placeholder")} value={query} onChangeText={setQuery} />
			)}
		</ScreenHeader>
	)
	const banner = (
		<>
			<SyncBanner />
			{membership?.status === "past" && (
				<Notice
					variant="strip"
					icon="time"
					title={t("classList.past.title")}
					message={t("classList.past.message")}
				/>
			)}
		</>
	)

	return (
		<Screen header={header} banner={banner}>
			{readableClass ? (
				<RosterList key={readableClass.id} schoolClass={readableClass} query={query.trim()} />
			) : (
				<ScrollContent onRefresh={refresh}>
					<FirstLoadFallback isReading={!memberships} skeleton="rows">
						{membership?.status === "locked" ? (
							<LockedClassState placement={membership.placement} />
						) : (
							<NoClassState />
						)}
					</FirstLoadFallback>
				</ScrollContent>
			)}
			<ClassSwitcherSheet
				visible={isSwitcherOpen}
				memberships={memberships ?? []}
				selectedClassId={membership?.schoolClass.id ?? null}
				onSelect={handleSelectClass}
				onClose={() => setIsSwitcherOpen(false)}
			/>
		</Screen>
	)
}
