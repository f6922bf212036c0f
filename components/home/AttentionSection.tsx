import { useState } from "react"
import { useTranslation } from "react-i18next"
import { FamilyAttentionItem } from "@/components/children/FamilyAttentionItem"
import { InvitationItem } from "@/components/events/InvitationItem"
import { Button } from "@/components/ui/Button"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { Invitation } from "@/helpers/events"
import type { FamilyAttention } from "@/hooks/useFamilyAttentionItems"

const INVITATION_PAGE_SIZE = 3

interface AttentionSectionProps {
	invitations: Invitation[]
	familyItems: FamilyAttention[]
}

export function AttentionSection({ invitations, familyItems }: AttentionSectionProps) {
	const { t } = useTranslation()
	const [invitationLimit, setInvitationLimit] = useState(INVITATION_PAGE_SIZE)
	if (invitations.length === 0 && familyItems.length === 0) return null

	return (
		<>
			<SectionTitle title={t("home.attention")} />
			<ListCard>
				{familyItems.map((item) => (
					<FamilyAttentionItem key={item.id} item={item} />
				))}
				{invitations.slice(0, invitationLimit).map(({ event, childId }) => (
					<InvitationItem key={`${event.id}:${childId}`} event={event} childId={childId} />
				))}
				{invitations.length > invitationLimit && (
					<Button
						variant="text"
						label={t("home.moreInvitations")}
						onPress={() => setInvitationLimit(invitationLimit + INVITATION_PAGE_SIZE)}
					/>
				)}
			</ListCard>
		</>
	)
}
