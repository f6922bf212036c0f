import { StackActions, useNavigation } from "@react-navigation/native"
import { Card } from "@/components/ui/Card"
import type { InviteEntity } from "@/types/api"
import { InviteAnswerForm } from "./InviteAnswerForm"

interface ReceivedInviteCardsProps {
	invites: InviteEntity[]
	initialCode?: string
}

/** Accepting the last of the invites opens Home. */
export function ReceivedInviteCards({ invites, initialCode }: ReceivedInviteCardsProps) {
	const navigation = useNavigation()

	function handleAccepted() {
		if (invites.length === 1) navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }))
	}

	return invites.map((invite) => (
		<Card key={invite.id}>
			<InviteAnswerForm invite={invite} initialCode={initialCode} onAccepted={handleAccepted} />
		</Card>
	))
}
