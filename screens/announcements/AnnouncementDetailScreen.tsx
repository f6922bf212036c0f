import { useRef } from "react"
import { useTranslation } from "react-i18next"
import type { ScrollView } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { AnnouncementContent } from "@/components/announcements/AnnouncementContent"
import { MissingAnnouncementState } from "@/components/announcements/MissingAnnouncementState"
import { UnsentTextNotice } from "@/components/composer/UnsentTextNotice"
import { CommentComposer } from "@/components/posts/CommentComposer"
import { PostMenuButton } from "@/components/posts/PostMenuButton"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { useAnnouncementReadTracking } from "@/hooks/useAnnouncementReadTracking"
import { useConfirmedMutation } from "@/hooks/useConfirmedMutation"
import { useEntity } from "@/hooks/useEntities"
import { usePinAction } from "@/hooks/usePinAction"
import type { RootScreenProps } from "@/types/navigation"

export function AnnouncementDetailScreen({
	route,
	navigation,
}: RootScreenProps<"AnnouncementDetail">) {
	const { t } = useTranslation()
	const { announcementId } = route.params
	const announcement = useEntity("announcement", announcementId)
	const { refresh } = useSession()
	const isMotionReduced = useReducedMotion()
	const scrollViewRef = useRef<ScrollView>(null)
	const pinAction = usePinAction(announcementId, !!announcement?.isPinned)
	useAnnouncementReadTracking(announcement ? [announcement] : [])
	const deletion = useConfirmedMutation(
		{
			title: t("announcements.deleteTitle"),
			message: t("announcements.deleteMessage"),
			confirmLabel: t("common.delete"),
		},
		(api) =>
			api.DELETE("/announcements/{announcement_id}", {
				params: { path: { announcement_id: announcementId } },
			}),
		{
			removedEntity: { type: "announcement", id: announcementId },
			onSuccess: () => navigation.goBack(),
		},
	)

	const menuButton = announcement && (
		<PostMenuButton
			post={announcement}
			extraActions={announcement.canPin ? [pinAction] : []}
			onEdit={() => navigation.navigate("AnnouncementEditor", { announcementId })}
			onDelete={deletion.mutate}
		/>
	)

	return (
		<Screen
			header={
				<ScreenHeader
					title={t("announcements.detailTitle")}
					subtitle={announcement?.audience.schoolName}
					actions={menuButton}
				/>
			}
			banner={<SyncBanner />}
			footer={
				announcement && (
					<CommentComposer
						post={announcement}
						onSent={() => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced })}
					/>
				)
			}
		>
			<ScrollContent ref={scrollViewRef} onRefresh={refresh}>
				{announcement ? (
					<AnnouncementContent announcement={announcement} />
				) : (
					<FirstLoadFallback isReading={announcement === undefined} skeleton="cards">
						<UnsentTextNotice draftId={announcementId} />
						<MissingAnnouncementState />
					</FirstLoadFallback>
				)}
			</ScrollContent>
		</Screen>
	)
}
