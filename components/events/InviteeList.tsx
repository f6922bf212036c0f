import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import type { InviteeGroup } from "@/helpers/invitees"
import { InviteeRow } from "./InviteeRow"

// A school event has hundreds of invitees, and this list is not virtualized.
const PAGE_SIZE = 50

interface InviteeListProps {
	group: InviteeGroup
}

export function InviteeList({ group }: InviteeListProps) {
	const { t } = useTranslation()
	const [rowCount, setRowCount] = useState(PAGE_SIZE)

	return (
		<View className="gap-2 pb-3">
			{group.invitees.slice(0, rowCount).map((invitee, index) => (
				<InviteeRow key={invitee.child?.id ?? index} invitee={invitee} />
			))}
			{group.invitees.length > rowCount && (
				<Button
					small
					variant="secondary"
					label={t("events.invitees.showMore")}
					onPress={() => setRowCount(rowCount + PAGE_SIZE)}
				/>
			)}
			{group.status === "unanswered" && group.unnamedCount > 0 && (
				<AppText variant="caption" color="muted">
					{t("events.invitees.unnamed", { count: group.unnamedCount })}
				</AppText>
			)}
		</View>
	)
}
