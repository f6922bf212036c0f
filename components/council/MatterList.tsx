import { FlashList } from "@shopify/flash-list"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { EmptyState } from "@/components/ui/EmptyState"
import { useSession } from "@/contexts/SessionContext"
import { listMattersByStatus } from "@/helpers/council"
import { useRefreshControl } from "@/hooks/useRefreshControl"
import type { CouncilEntity, CouncilMatterEntity, MatterStatus } from "@/types/api"
import { MatterListItem } from "./MatterListItem"
import { PeopleSummaryCard } from "./PeopleSummaryCard"

interface MatterListProps {
	council: CouncilEntity
	matters: CouncilMatterEntity[]
	status: MatterStatus
}

export function MatterList({ council, matters, status }: MatterListProps) {
	const { t } = useTranslation()
	const { refresh } = useSession()
	const refreshControl = useRefreshControl(refresh)

	return (
		<FlashList
			data={listMattersByStatus(matters, status)}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => <MatterListItem matter={item} />}
			ListHeaderComponent={<PeopleSummaryCard council={council} />}
			ListEmptyComponent={
				<View className="pt-3">
					<FirstLoadFallback isReading={false} skeleton="cards">
						<EmptyState
							illustration="council"
							title={t(`council.emptyTitle.${status}`)}
							message={t(`council.emptyMessage.${status}`)}
						/>
					</FirstLoadFallback>
				</View>
			}
			refreshControl={refreshControl}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ padding: 16 }}
		/>
	)
}
