import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PendingMark } from "@/components/sync/PendingMark"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { Icon } from "@/components/ui/Icon"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { OwnChild } from "@/hooks/useOwnChildren"
import { usePendingWrites } from "@/hooks/usePendingWrites"
import { useSubmitRsvp } from "@/hooks/useSubmitRsvp"
import type { EventEntity, OwnRsvp } from "@/types/api"
import { RsvpButtons } from "./RsvpButtons"
import { RsvpTag } from "./RsvpTag"

interface RsvpRowProps {
	event: EventEntity
	rsvp: OwnRsvp
	child: OwnChild
}

export function RsvpRow({ event, rsvp, child }: RsvpRowProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const submitRsvp = useSubmitRsvp(event.id, child.id)
	const pendingWrite = usePendingWrites("rsvp").find(
		(write) => write.eventId === event.id && write.childId === child.id,
	)
	// Online, a line of text would flash and move the next child's buttons under the finger.
	const isDelayed = !isOnline || pendingWrite?.isFailed

	return (
		<View className="gap-1">
			{/* The name takes nearly all spare width, so the buttons grow only on a line of their own. */}
			<View className="flex-row flex-wrap items-center gap-2">
				<View className="max-w-full grow-[999] flex-row items-center gap-2">
					<Avatar name={child.firstName} tone={child.tone} size={36} />
					{pendingWrite && !isDelayed && (
						<View className="absolute bottom-0 start-6 rounded-full bg-surface">
							<Icon name="time-outline" size={14} color="muted" />
						</View>
					)}
					<View className="shrink">
						<AppText variant="bodyStrong">{child.firstName}</AppText>
						{rsvp.isSibling && (
							<AppText variant="small" color="muted">
								{t("events.rsvp.sibling")}
							</AppText>
						)}
					</View>
				</View>
				{event.isReadOnly || event.isCancelled ? (
					<RsvpTag answer={rsvp.answer} />
				) : (
					<RsvpButtons childName={child.firstName} value={rsvp.answer} onChange={submitRsvp} />
				)}
			</View>
			{child.hidden && (
				<AppText variant="caption" color="muted">
					{t("events.rsvp.hiddenChild")}
				</AppText>
			)}
			{pendingWrite && isDelayed && <PendingMark write={pendingWrite} />}
		</View>
	)
}
