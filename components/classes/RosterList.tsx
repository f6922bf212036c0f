import { useNavigation } from "@react-navigation/native"
import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { AppText } from "@/components/ui/AppText"
import { EmptyState } from "@/components/ui/EmptyState"
import { useSession } from "@/contexts/SessionContext"
import { filterRoster } from "@/helpers/roster"
import { useRefreshControl } from "@/hooks/useRefreshControl"
import { useRoster } from "@/hooks/useRoster"
import type { ClassEntity } from "@/types/api"
import { GuardianSheet } from "./GuardianSheet"
import { RosterCard } from "./RosterCard"
import { RosterHeader } from "./RosterHeader"

interface RosterListProps {
	schoolClass: ClassEntity
	query: string
}

export function RosterList({ schoolClass, query }: RosterListProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const roster = useRoster(schoolClass.id)
	const refreshControl = useRefreshControl(useSession().refresh)
	const [guardianId, setGuardianId] = useState<string | null>(null)

	return (
		<>
			<FlashList
				data={filterRoster(roster ?? [], query)}
				keyExtractor={({ child }) => child.id}
				renderItem={({ item }) => (
					<RosterCard
						entry={item}
						showBirthday={!schoolClass.isReadOnly}
						onGuardianPress={setGuardianId}
					/>
				)}
				ListHeaderComponent={
					roster && query === "" ? <RosterHeader schoolClass={schoolClass} roster={roster} /> : null
				}
				ListEmptyComponent={
					<FirstLoadFallback isReading={!roster} skeleton="rows">
						<EmptyState
							illustration="search"
							title={t("classList.noMatches")}
							action={{
								label: t("classList.searchEverywhere"),
								onPress: () => navigation.navigate("Search", { query }),
							}}
						/>
					</FirstLoadFallback>
				}
				ListFooterComponent={
					<AppText variant="caption" color="muted" className="px-4 py-2 text-center">
						{t("classList.unlistedNote")}
					</AppText>
				}
				refreshControl={refreshControl}
				contentContainerStyle={{ padding: 16 }}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
			/>
			<GuardianSheet
				guardianId={guardianId}
				classId={schoolClass.id}
				onClose={() => setGuardianId(null)}
			/>
		</>
	)
}
