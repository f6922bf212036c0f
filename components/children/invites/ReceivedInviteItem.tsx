import { useState } from "react"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import type { InviteEntity } from "@/types/api"
import { InviteAnswerForm } from "./InviteAnswerForm"

interface ReceivedInviteItemProps {
	invite: InviteEntity
}

export function ReceivedInviteItem({ invite }: ReceivedInviteItemProps) {
	const { t } = useTranslation()
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	return (
		<>
			<ListItem
				title={t("children.received.itemTitle")}
				subtitle={t("children.received.from", { name: invite.inviterVerifiedName })}
				leading={<IconTile icon="heart" tone="accent" />}
				onPress={() => setIsSheetOpen(true)}
			/>
			<BottomSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
				<InviteAnswerForm invite={invite} />
			</BottomSheet>
		</>
	)
}
