import { useState } from "react"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/ui/BottomSheet"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import type { PendingRequest } from "@/hooks/usePendingRequests"
import { PlacementDecisionForm } from "./PlacementDecisionForm"

export function PlacementRequestItem({ request, schoolClass }: PendingRequest) {
	const { t } = useTranslation()
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const name = request.requesterVerifiedName
	// The sheet shows the full name.
	const childName = request.childName?.split(" ")[0]

	return (
		<>
			<ListItem
				title={t("children.request.title", { className: schoolClass.label })}
				subtitle={childName ? t("children.request.subtitle", { childName, name }) : name}
				leading={<IconTile icon="person-add" tone="warning" />}
				onPress={() => setIsSheetOpen(true)}
			/>
			<BottomSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
				<PlacementDecisionForm request={request} schoolClass={schoolClass} />
			</BottomSheet>
		</>
	)
}
