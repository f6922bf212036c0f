import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { Tag } from "@/components/ui/Tag"
import { getInviteeName } from "@/helpers/invitees"
import type { Invitee } from "@/types/api"

interface InviteeRowProps {
	invitee: Invitee
}

export function InviteeRow({ invitee }: InviteeRowProps) {
	const { t } = useTranslation()
	const { child, responder } = invitee
	const name = getInviteeName(invitee)

	return (
		<View className="flex-row items-center gap-2.5">
			<Avatar name={name} id={(responder ?? child)?.id} size={32} />
			<AppText variant="caption" className="flex-1">
				{child && responder
					? t("events.invitees.answerFor", { adult: name, child: child.firstName })
					: name}
			</AppText>
			{invitee.isSibling && <Tag label={t("events.rsvp.sibling")} />}
		</View>
	)
}
