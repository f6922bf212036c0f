import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Notice } from "@/components/ui/Notice"
import { groupInvitees } from "@/helpers/invitees"
import { useInvitees } from "@/hooks/useInvitees"
import type { EventEntity, RsvpCounts } from "@/types/api"
import { InviteeGroupSection } from "./InviteeGroupSection"
import { RsvpBar } from "./RsvpBar"

interface InviteeSummaryProps {
	event: EventEntity
	counts: RsvpCounts
}

export function InviteeSummary({ event, counts }: InviteeSummaryProps) {
	const { t } = useTranslation()
	const { invitees, errorMessage, retry } = useInvitees(event)
	const ownChildIds = event.ownRsvps.map((rsvp) => rsvp.childId)

	return (
		<>
			<RsvpBar counts={counts} />
			<View className="-mb-2.5 -mt-1.5">
				{groupInvitees(invitees ?? [], counts, ownChildIds).map((group) => (
					<InviteeGroupSection key={group.status} group={group} />
				))}
			</View>
			{!invitees && !!errorMessage && (
				<Notice
					tone="warning"
					title={t("events.invitees.loadFailed")}
					message={errorMessage}
					action={{ label: t("common.retry"), onPress: retry }}
				/>
			)}
		</>
	)
}
