import { StackActions, useNavigation } from "@react-navigation/native"
import { Card } from "@/components/ui/Card"
import type { InviteEntity } from "@/types/api"
import { InviteAnswerForm } from "./InviteAnswerForm"

interface ReceivedInviteCardsProps {
	invites: InviteEntity[]
}

/** Accepting the last of the invites opens Home. */
export function ReceivedInviteCards({ invites }: ReceivedInviteCardsProps) {
	const navigation = useNavigation()

	function handleAccepted() {
		if (invites.length === 1) navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }))
	}

	return invites.map((invite) => (
		<Card key={invite.id}>
			<InviteAnswerForm invite={invite} onAccepted={handleAccepted} />
		</Card>
	))
}
