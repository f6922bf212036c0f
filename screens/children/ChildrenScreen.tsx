import { useTranslation } from "react-i18next"
import { UndoableApprovals } from "@/components/children/approvals/UndoableApprovals"
import { ChildRow } from "@/components/children/ChildRow"
import { ReceivedInviteItem } from "@/components/children/invites/ReceivedInviteItem"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Button, type ButtonAction } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ListCard } from "@/components/ui/ListCard"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { useEntities } from "@/hooks/useEntities"
import { useReceivedInvites } from "@/hooks/useInvites"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import type { RootScreenProps } from "@/types/navigation"

export function ChildrenScreen({ navigation }: RootScreenProps<"Children">) {
	const { t } = useTranslation()
	const { refresh } = useSession()
	const children = useOwnChildren()
	const placements = useEntities("placement")
	const invites = useReceivedInvites() ?? []
	const addAction: ButtonAction = {
		label: t("children.add"),
		icon: "add",
		onPress: () => navigation.navigate("AddChild"),
	}

	return (
		<Screen header={<ScreenHeader title={t("children.title")} />} banner={<SyncBanner />}>
			<ScrollContent onRefresh={refresh}>
				{invites.length > 0 && (
					<ListCard>
						{invites.map((invite) => (
							<ReceivedInviteItem key={invite.id} invite={invite} />
						))}
					</ListCard>
				)}
				{children?.length && placements ? (
					<>
						<ListCard>
							{children.map((child) => (
								<ChildRow
									key={child.id}
									child={child}
									placements={placements.filter(({ childId }) => childId === child.id)}
									onPress={() => navigation.navigate("ChildDetail", { childId: child.id })}
								/>
							))}
						</ListCard>
						<Button variant="tonal" {...addAction} />
					</>
				) : (
					<FirstLoadFallback isReading={!children || !placements}>
						<EmptyState
							illustration="satchel"
							title={t("children.emptyTitle")}
							message={t("children.emptyMessage")}
							action={addAction}
						/>
					</FirstLoadFallback>
				)}
				<UndoableApprovals />
			</ScrollContent>
		</Screen>
	)
}
